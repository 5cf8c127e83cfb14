import { convertMeasurement } from '../../engine';
import { phrases } from '../../guideline';
import { formatNumber } from '../../utils/formatValues';
import { fillPhrase } from '../../utils/text';
import { chartSizes } from '../theme/sizes';
import {
  createLinePath,
  isInsideFrame,
  LEVEL_AXES,
  projectHour,
  projectLevel,
  projectPoints,
} from './frame';
import { estimateTextBox } from './placeLabels';
import { clampNumber } from './viewport';

const PILL = chartSizes.pill;

function formatPillText(value, ageHours, showsAge) {
  return showsAge ? fillPhrase(phrases.recap.measurement, { value, ageHours }) : value;
}

/** Returns a marker for each measurement. The one at `currentAgeHours` is the current one. */
export function buildMarkers(measurements, unit, currentAgeHours, showsAge = true) {
  return measurements.map((measurement, index) => {
    const level = convertMeasurement(measurement, unit);
    const isCurrent = measurement.ageHours === currentAgeHours;
    const isClipped = level > LEVEL_AXES[unit].topLevel;
    const sizeName = isCurrent ? 'current' : 'earlier';
    return {
      id: isCurrent ? 'current' : `earlier-${index}`,
      hour: measurement.ageHours,
      level,
      isCurrent,
      isClipped,
      isSkinReading: measurement.measurementMethod === 'transcutaneous',
      size: chartSizes.marker[isClipped ? 'clipped' : sizeName],
      text:
        isCurrent || isClipped
          ? formatPillText(formatNumber(level, unit), measurement.ageHours, showsAge)
          : null,
    };
  });
}

/** Puts the text under the marker, or over it near the bottom, and always inside the plot. */
function placePill(frame, text, x, y, hasTrendLine) {
  'worklet';
  const size = estimateTextBox(text, PILL, frame.fontScale);
  const fitsBelow = y + PILL.gap + size.height <= frame.height;
  return {
    ...size,
    // The trend line arrives from the left, so the text then moves to the right.
    x: clampNumber(x - (hasTrendLine ? PILL.gap : size.width / 2), 0, frame.width - size.width),
    y: fitsBelow ? y + PILL.gap : y - PILL.gap - size.height,
  };
}

/** Lays out the markers, their texts and the line that joins them in a frame. */
export function buildPatientScene(frame, markers) {
  'worklet';
  const positions = {};
  for (const { id, hour, level, isClipped, size, text } of markers) {
    const x = projectHour(frame, hour);
    const y = isClipped ? 0 : projectLevel(frame, level);
    if (isInsideFrame(frame, x, y)) {
      positions[id] = { x: x - size / 2, y: y - size / 2, width: size, height: size };
      if (text !== null) positions[`${id}-text`] = placePill(frame, text, x, y, markers.length > 1);
    }
  }
  const points = markers.map(({ hour, level }) => [hour, Math.min(level, frame.topLevel)]);
  return { positions, paths: { trend: createLinePath(projectPoints(frame, points)) } };
}

/** Returns boxes that cover the earlier markers, and the current one at any value. */
export function getReservedBoxes(frame, ageHours, earlierMarkers, showsAge) {
  const x = projectHour(frame, ageHours);
  const widestText = formatPillText('00.0', ageHours, showsAge);
  const pill = placePill(frame, widestText, x, 0, earlierMarkers.length > 0);
  const column = { x: pill.x, y: -frame.top, width: pill.width, height: frame.top + frame.height };
  return [column, ...Object.values(buildPatientScene(frame, earlierMarkers).positions)];
}
