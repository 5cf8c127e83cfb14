import { chartSizes } from '../theme/sizes';
import { getHourAtX, projectHour, projectLevel } from './frame';

const LABEL = chartSizes.label;
const CANDIDATE_COUNT = 8;
const SEGMENT_COUNT = 3;

const SIDE_DIRECTIONS = { above: -1, middle: 0, below: 1 };
// A line through one segment of a label costs as much as this many covered square points.
const LINE_CROSSING_COST = 40;

/** Estimates a label's size from its length, so that no frame waits for a text measurement. */
export function estimateTextBox(text, metrics, fontScale) {
  'worklet';
  return {
    width: text.length * metrics.characterWidth * fontScale + 2 * metrics.padding,
    height: metrics.height * fontScale,
  };
}

/** Returns the line's y at `x`, continuing its first or last segment beyond its ends. */
function getLineY(frame, points, x) {
  'worklet';
  const hour = getHourAtX(frame, x);
  let low = 0;
  let high = points.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (points[middle][0] <= hour) low = middle;
    else high = middle;
  }
  const fraction = (hour - points[low][0]) / (points[high][0] - points[low][0]);
  return projectLevel(frame, points[low][1] + (points[high][1] - points[low][1]) * fraction);
}

/** Lays a label along its line from `x`. `segments` are upright boxes that approximate it. */
function createCandidate(frame, points, side, x, { width, height }) {
  'worklet';
  const leftY = getLineY(frame, points, x);
  const rightY = getLineY(frame, points, x + width);
  const rotation = Math.atan2(rightY - leftY, width);
  const lineY = (leftY + rightY) / 4 + getLineY(frame, points, x + width / 2) / 2;
  const offset = (SIDE_DIRECTIONS[side] * (height / 2 + LABEL.gap)) / Math.cos(rotation);
  const y = lineY + offset - height / 2;

  // Glyphs fill less than the line's height, so the labels of adjacent zones may share its margins.
  const glyphHeight = height * LABEL.glyphFraction;
  const glyphY = y + (height - glyphHeight) / 2;
  const segments = [];
  for (let index = 0; index < SEGMENT_COUNT; index += 1) {
    const rise = (rightY - leftY) * ((index + 0.5) / SEGMENT_COUNT - 0.5);
    const segmentWidth = width / SEGMENT_COUNT;
    segments.push({
      x: x + index * segmentWidth,
      y: glyphY + rise,
      width: segmentWidth,
      height: glyphHeight,
    });
  }
  return { x, y, rotation, segments };
}

/** Lays a label level, after the end of a line that stops inside the plot. */
function createTrailingCandidate(frame, points, side, size) {
  'worklet';
  const [endHour, endLevel] = points[points.length - 1];
  const levelLine = [
    [endHour, endLevel],
    [endHour + 1, endLevel],
  ];
  return createCandidate(frame, levelLine, side, projectHour(frame, endHour), size);
}

function getOverlapArea(first, second) {
  'worklet';
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

function isCrossedByLine(frame, box, points) {
  'worklet';
  const x = box.x + box.width / 2;
  const hour = getHourAtX(frame, x);
  if (hour < points[0][0] || hour > points[points.length - 1][0]) return false;
  const y = getLineY(frame, points, x);
  return y > box.y && y < box.y + box.height;
}

function getCandidateCost(frame, { segments }, occupiedBoxes, lines) {
  'worklet';
  let cost = 0;
  for (const segment of segments) {
    if (segment.y < -frame.top || segment.y + segment.height > frame.height) return Infinity;
    for (const box of occupiedBoxes) cost += getOverlapArea(segment, box);
    for (const { points } of lines) {
      if (isCrossedByLine(frame, segment, points)) cost += LINE_CROSSING_COST;
    }
  }
  return cost;
}

/** Returns the first free position along the label's line, from the right, or the cheapest. */
function findLabelPosition(frame, { text, points, sides }, occupiedBoxes, lines) {
  'worklet';
  const size = estimateTextBox(text, LABEL, frame.fontScale);
  const minX = Math.max(0, projectHour(frame, points[0][0]));
  // Requiring the longest label's width makes all zone labels trail their lines together.
  const trailingWidth = LABEL.maxWidth * frame.fontScale;
  const endX = projectHour(frame, points[points.length - 1][0]);
  const maxX = Math.min(frame.width, endX) - size.width;
  if (endX > 0 && endX + trailingWidth <= frame.width) {
    const trailingCandidate = createTrailingCandidate(frame, points, sides[0], size);
    if (getCandidateCost(frame, trailingCandidate, occupiedBoxes, lines) === 0)
      return trailingCandidate;
  }
  if (maxX < minX) return null;

  let bestCandidate = null;
  let lowestCost = Infinity;
  for (let index = 0; index < CANDIDATE_COUNT; index += 1) {
    const x = maxX - ((maxX - minX) * index) / (CANDIDATE_COUNT - 1);
    for (const side of sides) {
      const candidate = createCandidate(frame, points, side, x, size);
      const cost = getCandidateCost(frame, candidate, occupiedBoxes, lines);
      if (cost === 0) return candidate;
      if (cost < lowestCost) {
        bestCandidate = candidate;
        lowestCost = cost;
      }
    }
  }
  return bestCandidate;
}

/** Returns a position by id for each visible line's label, clear of `obstacles` if possible. */
export function placeLabels(frame, { labels, lines }, obstacles) {
  'worklet';
  const thresholdLines = lines.filter(({ width }) => width !== 'thin');
  const occupiedBoxes = [...obstacles];
  const positionsById = {};
  for (const label of labels) {
    const position = findLabelPosition(frame, label, occupiedBoxes, thresholdLines);
    if (position !== null) {
      positionsById[label.id] = position;
      occupiedBoxes.push(...position.segments);
    }
  }
  return positionsById;
}
