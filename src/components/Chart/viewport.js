// The functions marked 'worklet' also run on the UI thread, and may call only other worklets.
import { HOURS_PER_DAY } from '../../engine';
import { limits } from '../../guideline';

const MAX_HOUR = limits.maxAgeHours;
const MIN_SPAN_HOURS = 24;
// At this span and wider, the whole bilirubin axis is visible. Below it, both axes zoom.
const FULL_HEIGHT_SPAN_HOURS = 120;

/**
 * A viewport is `{ startHour, spanHours, bottomFraction }`. `bottomFraction` is the visible part's
 * lower edge, as a fraction of the bilirubin axis.
 */
export const FULL_VIEWPORT = { startHour: 0, spanHours: MAX_HOUR, bottomFraction: 0 };

export function clampNumber(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getVisibleFraction(spanHours) {
  'worklet';
  return Math.min(1, spanHours / FULL_HEIGHT_SPAN_HOURS);
}

function clampViewport({ startHour, spanHours, bottomFraction }) {
  'worklet';
  return {
    startHour: clampNumber(startHour, 0, MAX_HOUR - spanHours),
    spanHours,
    bottomFraction: clampNumber(bottomFraction, 0, 1 - getVisibleFraction(spanHours)),
  };
}

/** Zooms by `scale` about a focus given as fractions of the plot, from its left and its top. */
export function zoomViewport(viewport, scale, focusX, focusY) {
  'worklet';
  const spanHours = clampNumber(viewport.spanHours / scale, MIN_SPAN_HOURS, MAX_HOUR);
  const fractionChange = getVisibleFraction(viewport.spanHours) - getVisibleFraction(spanHours);
  return clampViewport({
    startHour: viewport.startHour + (viewport.spanHours - spanHours) * focusX,
    spanHours,
    bottomFraction: viewport.bottomFraction + fractionChange * (1 - focusY),
  });
}

/** Moves the content right by `deltaX` and down by `deltaY`, both fractions of the plot. */
export function panViewport(viewport, deltaX, deltaY) {
  'worklet';
  return clampViewport({
    startHour: viewport.startHour - viewport.spanHours * deltaX,
    spanHours: viewport.spanHours,
    bottomFraction: viewport.bottomFraction + getVisibleFraction(viewport.spanHours) * deltaY,
  });
}

/** Returns whole days around `ageHours`, widened to include `earliestHours`. */
export function createViewportAround(ageHours, earliestHours = ageHours) {
  const roundDownToDay = (hours) => Math.floor(hours / HOURS_PER_DAY) * HOURS_PER_DAY;
  const centered = clampViewport({
    startHour: roundDownToDay(ageHours) - 2 * HOURS_PER_DAY,
    spanHours: FULL_HEIGHT_SPAN_HOURS,
    bottomFraction: 0,
  });
  const startHour = Math.min(centered.startHour, roundDownToDay(earliestHours));
  return { ...centered, startHour, spanHours: centered.startHour + centered.spanHours - startHour };
}
