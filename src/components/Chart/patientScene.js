import { convertMeasurement } from '../../engine';
import { formatNumber } from '../../utils/formatValues';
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

/** Returns a marker for each measurement. They are in age order, so the last is the current one. */
export function buildMarkers(measurements, unit) {
  return measurements.map((measurement, index) => {
    const level = convertMeasurement(measurement, unit);
    const isCurrent = index === measurements.length - 1;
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
        isCurrent || isClipped ? `${formatNumber(level, unit)} at ${measurement.ageHours} h` : null,
    };
  });
}

/** Puts the text under the marker, or over it near the bottom, and always inside the plot. */
function placePill(frame, text, x, y) {
  'worklet';
  const size = estimateTextBox(text, PILL, frame.fontScale);
  const fitsBelow = y + PILL.gap + size.height <= frame.height;
  return {
    ...size,
    x: clampNumber(x - PILL.gap, 0, frame.width - size.width),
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
      if (text !== null) positions[`${id}-text`] = placePill(frame, text, x, y);
    }
  }
  const points = markers.map(({ hour, level }) => [hour, Math.min(level, frame.topLevel)]);
  return { positions, paths: { trend: createLinePath(projectPoints(frame, points)) } };
}

/** Returns the full-height strip in which a marker at `hour` and its text can appear. */
export function getMarkerColumn(frame, hour) {
  const x = projectHour(frame, hour);
  const pill = placePill(frame, `00.0 at ${hour} h`, x, 0);
  return {
    x: Math.min(pill.x, x - PILL.gap),
    y: -frame.top,
    width: pill.width,
    height: frame.height,
  };
}
