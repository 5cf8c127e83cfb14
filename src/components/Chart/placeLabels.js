import { chartSizes } from '../theme/sizes';
import { getHourAtX, projectHour, projectLevel } from './frame';

const LABEL = chartSizes.label;
const CANDIDATE_COUNT = 8;

/** Estimates a label's size from its length, so that no frame waits for a text measurement. */
export function estimateTextBox(text, metrics, fontScale) {
  'worklet';
  return {
    width: text.length * metrics.characterWidth * fontScale + 2 * metrics.padding,
    height: metrics.height * fontScale,
  };
}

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

function getLabelY(frame, points, side, { x, width, height }) {
  'worklet';
  if (side === 'middle') return getLineY(frame, points, x + width / 2) - height / 2;
  const leftY = getLineY(frame, points, x);
  const rightY = getLineY(frame, points, x + width);
  return side === 'above'
    ? Math.min(leftY, rightY) - height - LABEL.gap
    : Math.max(leftY, rightY) + LABEL.gap;
}

function getOverlapArea(first, second) {
  'worklet';
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

/** Returns the first free box along the label's line, from the right, or the least covered one. */
function findLabelBox(frame, { text, points, sides }, occupiedBoxes) {
  'worklet';
  const size = estimateTextBox(text, LABEL, frame.fontScale);
  const minX = Math.max(0, projectHour(frame, points[0][0]));
  const lineEndX = Math.min(frame.width, projectHour(frame, points[points.length - 1][0]));
  const maxX = lineEndX - size.width - LABEL.gap;
  if (maxX < minX) return null;

  let bestBox = null;
  let leastOverlap = Infinity;
  for (let index = 0; index < CANDIDATE_COUNT; index += 1) {
    const x = maxX - ((maxX - minX) * index) / (CANDIDATE_COUNT - 1);
    for (const side of sides) {
      const box = { ...size, x, y: getLabelY(frame, points, side, { ...size, x }) };
      const isInsidePlot = box.y >= -frame.top && box.y + box.height <= frame.height;
      const overlap = occupiedBoxes.reduce((sum, other) => sum + getOverlapArea(box, other), 0);
      if (isInsidePlot && overlap === 0) return box;
      if (isInsidePlot && overlap < leastOverlap) {
        bestBox = box;
        leastOverlap = overlap;
      }
    }
  }
  return bestBox;
}

/** Returns a box by id for each label whose line is visible, clear of `obstacles` if possible. */
export function placeLabels(frame, labels, obstacles) {
  'worklet';
  const occupiedBoxes = [...obstacles];
  const boxesById = {};
  for (const label of labels) {
    const box = findLabelBox(frame, label, occupiedBoxes);
    if (box !== null) {
      boxesById[label.id] = box;
      occupiedBoxes.push(box);
    }
  }
  return boxesById;
}
