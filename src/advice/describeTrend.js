import { convertMeasurement, roundHalfUp } from '../engine';
import { formatCount, formatQuantity, formatRate } from '../utils/formatValues';

/** Describes the change since the latest earlier value, from the numbers as displayed. */
export function describeTrend(input, { latestEarlierMeasurement, riseRateMgdlPerHour }) {
  if (latestEarlierMeasurement === null) return null;
  const { unit } = input;
  const change =
    convertMeasurement(input, unit) - convertMeasurement(latestEarlierMeasurement, unit);
  const intervalHours = roundHalfUp(input.ageHours - latestEarlierMeasurement.ageHours, 1);
  const period = `over ${formatCount(intervalHours, 'hour')}`;
  if (change === 0) {
    return { direction: 'flat', title: 'No change', detail: `The same value ${period}.` };
  }

  const rate = unit === 'mgdl' ? riseRateMgdlPerHour : change / intervalHours;
  const isRise = change > 0;
  return {
    direction: isRise ? 'up' : 'down',
    title: `${isRise ? 'Rising' : 'Falling'} ${formatRate(Math.abs(rate), unit)} per hour`,
    detail: `${isRise ? 'Up' : 'Down'} ${formatQuantity(Math.abs(change), unit)} ${period}.`,
  };
}
