import { chartSizes } from '../theme/sizes';
import { getVisibleFraction } from './viewport';

const { margin, minTickSpacing } = chartSizes;
const HOUR_TICK_STEPS = [1, 2, 6, 12, 24, 48, 96];

// The top of the bilirubin axis and its round tick steps, in each display unit.
export const LEVEL_AXES = {
  mgdl: { topLevel: 30, tickSteps: [1, 2, 5, 10] },
  umol: { topLevel: 500, tickSteps: [10, 25, 50, 100, 250] },
};

/** Returns the plot area of a chart of `size`, with the level axis of `unit`. */
export function createPlot(size, unit, systemFontScale) {
  const fontScale = Math.min(systemFontScale, chartSizes.maxFontScale);
  const left = margin.left * fontScale;
  const right = margin.right * fontScale;
  return {
    ...LEVEL_AXES[unit],
    fontScale,
    left,
    top: margin.top,
    width: size.width - left - right,
    height: size.height - margin.top - margin.bottom * fontScale,
  };
}

/** A frame is a plot with the hours and levels that are visible in it. */
export function createFrame(plot, viewport) {
  'worklet';
  return {
    ...plot,
    startHour: viewport.startHour,
    spanHours: viewport.spanHours,
    bottomLevel: viewport.bottomFraction * plot.topLevel,
    spanLevel: getVisibleFraction(viewport.spanHours) * plot.topLevel,
  };
}

export function projectHour(frame, hour) {
  'worklet';
  return ((hour - frame.startHour) / frame.spanHours) * frame.width;
}

export function projectLevel(frame, level) {
  'worklet';
  return (1 - (level - frame.bottomLevel) / frame.spanLevel) * frame.height;
}

export function getHourAtX(frame, x) {
  'worklet';
  return frame.startHour + (x / frame.width) * frame.spanHours;
}

export function isInsideFrame(frame, x, y) {
  'worklet';
  const tolerance = 0.5;
  return (
    x >= -tolerance &&
    x <= frame.width + tolerance &&
    y >= -tolerance &&
    y <= frame.height + tolerance
  );
}

function listTicks(start, span, maxIntervalCount, steps) {
  'worklet';
  const step = steps.find((size) => span / size <= maxIntervalCount) ?? steps[steps.length - 1];
  const tolerance = 1e-6;
  const ticks = [];
  const firstIndex = Math.max(0, Math.ceil(start / step - tolerance));
  for (let tick = firstIndex * step; tick <= start + span + tolerance; tick += step) {
    ticks.push(tick);
  }
  return ticks;
}

export function getTicks(frame) {
  'worklet';
  const maxHourIntervals = frame.width / (minTickSpacing.x * frame.fontScale);
  const maxLevelIntervals = frame.height / minTickSpacing.y;
  return {
    hours: listTicks(frame.startHour, frame.spanHours, maxHourIntervals, HOUR_TICK_STEPS),
    levels: listTicks(frame.bottomLevel, frame.spanLevel, maxLevelIntervals, frame.tickSteps),
  };
}

/** Returns "x,y" for each `[hour, level]` point in the frame, and for one more on each side. */
export function projectPoints(frame, points) {
  'worklet';
  const endHour = frame.startHour + frame.spanHours;
  const coordinates = [];
  for (let index = 0; index < points.length; index += 1) {
    const isLeftOfFrame = index + 1 < points.length && points[index + 1][0] < frame.startHour;
    const isRightOfFrame = index > 0 && points[index - 1][0] > endHour;
    if (!isLeftOfFrame && !isRightOfFrame) {
      const [hour, level] = points[index];
      coordinates.push(
        `${projectHour(frame, hour).toFixed(1)},${projectLevel(frame, level).toFixed(1)}`,
      );
    }
  }
  return coordinates;
}

export function createLinePath(coordinates) {
  'worklet';
  // The native SVG parsers crash on a lone "M".
  return coordinates.length === 0 ? '' : `M${coordinates.join('L')}`;
}
