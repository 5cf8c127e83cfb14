import { convertBilirubin, getTabulatedRange, readThresholds, ZONE_CURVES } from '../../engine';
import { limits, notices, phrases } from '../../guideline';
import { LEVEL_AXES } from './frame';

const { thresholdNames } = phrases;

const sliceHours = (points, firstHour, lastHour) =>
  points.filter(([hour]) => hour >= firstHour && hour <= lastHour);

function createLevelLine(points, level) {
  return [
    [points[0][0], level],
    [points[points.length - 1][0], level],
  ];
}

/** Reads the engine's thresholds at every tabulated hour and at both ends of the axis. */
function sampleThresholds(curves, unit) {
  const tabulatedHours = curves.photoCurve.points.map(({ hour }) => hour);
  const hours = [...new Set([0, ...tabulatedHours, limits.maxAgeHours])];
  const samples = hours.map((hour) => readThresholds(curves, hour));
  return (resultKey) =>
    hours.map((hour, index) => [hour, convertBilirubin(samples[index][resultKey], 'mgdl', unit)]);
}

function splitExchangeLine(points, lastHour) {
  const line = { color: 'exchange', width: 'curve' };
  return [
    {
      ...line,
      id: 'exchangeFirstDay',
      dash: 'dashed',
      points: sliceHours(points, 0, limits.firstDayHours),
    },
    { ...line, id: 'exchange', points: sliceHours(points, limits.firstDayHours, lastHour) },
  ];
}

function createThresholdLabels(photo, exchange, photoSides) {
  return [
    {
      id: 'exchange',
      text: thresholdNames.exchange,
      color: 'exchange',
      points: exchange,
      sides: ['above', 'below'],
    },
    {
      id: 'phototherapy',
      text: thresholdNames.phototherapy,
      color: 'phototherapy',
      points: photo,
      sides: photoSides,
    },
  ];
}

function buildCurrentModel(getPoints, unit) {
  const photo = getPoints('photoThresholdMgdl');
  const escalation = getPoints('escalationThresholdMgdl');
  const exchange = getPoints('exchangeThresholdMgdl');
  const top = createLevelLine(exchange, LEVEL_AXES[unit].topLevel);
  return {
    // Later bands cover earlier ones, where a lowered escalation curve crosses phototherapy.
    bands: [
      { id: 'phototherapyBand', color: 'phototherapyContainer', lower: photo, upper: top },
      { id: 'escalationBand', color: 'escalationContainer', lower: escalation, upper: top },
      { id: 'exchangeBand', color: 'exchangeContainer', lower: exchange, upper: top },
    ],
    lines: [
      { id: 'phototherapy', color: 'phototherapy', width: 'curve', points: photo },
      { id: 'escalation', color: 'escalation', width: 'trend', dash: 'dashed', points: escalation },
      ...splitExchangeLine(exchange, limits.maxAgeHours),
    ],
    labels: [
      ...createThresholdLabels(photo, exchange, ['below']),
      {
        id: 'escalation',
        text: thresholdNames.escalation,
        color: 'escalation',
        points: escalation,
        sides: ['below', 'above'],
      },
    ],
  };
}

function buildZoneModel(unit) {
  const [p40, p75, p95] = Object.values(ZONE_CURVES).map(({ points }) =>
    points.map(({ hour, mgdl }) => [hour, convertBilirubin(mgdl, 'mgdl', unit)]),
  );
  const findMidline = (lower, upper) =>
    lower.map(([hour, level], index) => [hour, (level + upper[index][1]) / 2]);
  const createLabel = (id, points, side) => ({
    id,
    text: notices.riskZoneNames[id],
    color: 'onSurface',
    points,
    sides: [side],
  });
  return {
    bands: [
      { id: 'lowBand', color: 'primaryContainer', lower: createLevelLine(p40, 0), upper: p40 },
      { id: 'lowIntermediateBand', color: 'warningContainer', lower: p40, upper: p75 },
      { id: 'highIntermediateBand', color: 'escalationContainer', lower: p75, upper: p95 },
    ],
    lines: Object.entries({ p40, p75, p95 }).map(([id, points]) => ({
      id,
      color: 'outlineStrong',
      width: 'thin',
      points,
    })),
    labels: [
      createLabel('highIntermediate', findMidline(p75, p95), 'middle'),
      createLabel('lowIntermediate', findMidline(p40, p75), 'middle'),
      createLabel('high', p95, 'above'),
      createLabel('low', p40, 'below'),
    ],
  };
}

function buildPreviousModel(getPoints, lastHour) {
  const photo = getPoints('photoThresholdMgdl');
  const exchange = getPoints('exchangeThresholdMgdl');
  const createHeldLine = (color, points) => ({
    id: `${color}Held`,
    color,
    width: 'curve',
    dash: 'dotted',
    points: sliceHours(points, lastHour, limits.maxAgeHours),
  });
  return {
    bands: [],
    lines: [
      {
        id: 'phototherapy',
        color: 'phototherapy',
        width: 'curve',
        points: sliceHours(photo, 0, lastHour),
      },
      ...splitExchangeLine(exchange, lastHour),
      createHeldLine('phototherapy', photo),
      createHeldLine('exchange', exchange),
    ],
    labels: createThresholdLabels(photo, exchange, ['above', 'below']),
  };
}

function buildStopModel({ stopThresholdMgdl, phototherapyStartAgeHours, unit }) {
  const level = convertBilirubin(stopThresholdMgdl, 'mgdl', unit);
  const points = [phototherapyStartAgeHours, limits.maxAgeHours].map((hour) => [hour, level]);
  const line = { id: 'stop', color: 'primary', points };
  return {
    bands: [],
    lines: [{ ...line, width: 'trend', dash: 'dashed' }],
    labels: [{ ...line, text: thresholdNames.stop, sides: ['below', 'above'] }],
  };
}

/**
 * Returns the `bands`, `lines` and `labels` for the curves that the engine used, as
 * `[hour, level]` points in the display unit. Zone labels need room, so they are optional.
 */
export function buildCurveModel(curves, { hasZoneLabels }) {
  const { photoCurve, unit, showsRiskZones, stopThresholdMgdl } = curves;
  const getPoints = sampleThresholds(curves, unit);
  const thresholdModel =
    photoCurve.edition === 'current'
      ? buildCurrentModel(getPoints, unit)
      : buildPreviousModel(getPoints, getTabulatedRange(photoCurve).lastHour);

  const parts = [thresholdModel];
  if (stopThresholdMgdl !== null) parts.push(buildStopModel(curves));
  if (showsRiskZones) {
    const zoneModel = buildZoneModel(unit);
    parts.unshift(hasZoneLabels ? zoneModel : { ...zoneModel, labels: [] });
  }
  return {
    bands: parts.flatMap((part) => part.bands),
    lines: parts.flatMap((part) => part.lines),
    labels: parts.flatMap((part) => part.labels),
  };
}
