import { readFileSync } from 'node:fs';
import path from 'node:path';
import { curves } from '.';
import { assessThresholds } from '../engine';

function readFixtureRows(fileName) {
  const text = readFileSync(path.join(__dirname, '../../test/fixtures', fileName), 'utf8');
  return text
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => line.split(','));
}

function listBundledPoints(predicate) {
  return curves
    .filter(predicate)
    .flatMap(({ kind, group, points }) =>
      points.map(({ hour, mgdl }) => [kind, group, hour, mgdl]),
    );
}

const isZoneCurve = (curve) => curve.kind.startsWith('zone');
const rows2022 = readFixtureRows('aap2022_thresholds.csv');

test('every 2022 point equals the source table', () => {
  const expectedPoints = rows2022.map(([kind, neuroRisk, weeks, hour, mgdl]) => {
    const group = `${weeks}w-${neuroRisk === 'true' ? 'withRisk' : 'noRisk'}`;
    return [kind, group, Number(hour), Number(mgdl)];
  });

  expect(expectedPoints).toHaveLength(6048);
  expect(listBundledPoints((curve) => curve.edition === 'current')).toEqual(expectedPoints);
});

test('every 2004 threshold point equals the source table', () => {
  const expectedPoints = readFixtureRows('aap2004_thresholds.csv').map(
    ([kind, group, hour, mgdl]) => [kind, group, Number(hour), Number(mgdl)],
  );

  expect(listBundledPoints((curve) => curve.edition === 'previous' && !isZoneCurve(curve))).toEqual(
    expectedPoints,
  );
});

test('every percentile point equals the source table', () => {
  const expectedPoints = readFixtureRows('bhutani_percentiles.csv').map(
    ([percentile, hour, mgdl]) => [`zoneP${percentile}`, 'all', Number(hour), Number(mgdl)],
  );

  expect(listBundledPoints(isZoneCurve)).toEqual(expectedPoints);
});

test('the engine returns every 2022 source value for its gestation, risk and hour', () => {
  const mismatchedRows = rows2022.filter(([kind, neuroRisk, weeks, hour, mgdl]) => {
    const thresholds = assessThresholds({
      edition: 'current',
      gestWeeks: Number(weeks),
      neuroRisk: neuroRisk === 'true',
      ageHours: Number(hour),
    });
    return thresholds[`${kind}ThresholdMgdl`] !== Number(mgdl);
  });

  expect(mismatchedRows).toEqual([]);
});
