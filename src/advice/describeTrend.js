import { convertMeasurement, roundHalfUp } from '../engine';
import { phrases } from '../guideline';
import { formatCount, formatQuantity, formatRate } from '../utils/formatValues';
import { fillPhrase } from '../utils/text';

function getDirection(change) {
  if (change === 0) return 'flat';
  return change > 0 ? 'up' : 'down';
}

/** Describes the change since the latest earlier value, from the numbers as displayed. */
export function describeTrend(input, { latestEarlierMeasurement, riseRateMgdlPerHour }) {
  if (latestEarlierMeasurement === null) return null;
  const { unit } = input;
  const change =
    convertMeasurement(input, unit) - convertMeasurement(latestEarlierMeasurement, unit);
  const intervalHours = roundHalfUp(input.ageHours - latestEarlierMeasurement.ageHours, 1);
  const rate = unit === 'mgdl' ? riseRateMgdlPerHour : change / intervalHours;
  const values = {
    rate: formatRate(Math.abs(rate), unit),
    change: formatQuantity(Math.abs(change), unit),
    interval: formatCount(intervalHours, 'hour'),
  };
  const direction = getDirection(change);
  const { title, detail } = phrases.trend[direction];
  return { direction, title: fillPhrase(title, values), detail: fillPhrase(detail, values) };
}
