import * as fc from 'fast-check';
import { assessmentInputArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { BASELINE_INPUT } from '../../../test/baselineInput';
import { areRiskZonesApplicable, assessBilirubin } from '../../engine';
import { chartSizes } from '../theme/sizes';
import { buildCurveModel } from './buildCurveModel';
import { buildCurveScene } from './curveScene';
import { createFrame, createPlot } from './frame';
import { buildMarkers, buildPatientScene } from './patientScene';
import {
  createViewportAround,
  FULL_VIEWPORT,
  getVisibleFraction,
  panViewport,
  zoomViewport,
} from './viewport';

const CHART_PROPERTY_OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 150 };

function layOutChart(input) {
  const curves = {
    ...input,
    ...assessBilirubin(input),
    showsRiskZones: areRiskZonesApplicable(input),
  };
  const plot = createPlot({ width: 288, height: 300 }, input.unit, 1);
  return {
    frame: createFrame(plot, createViewportAround(input.ageHours)),
    model: buildCurveModel(curves, { hasZoneLabels: true }),
    markers: buildMarkers([input], input.unit, input.ageHours),
  };
}

/** Rebuilds a worklet as the UI thread does: from its code, with only worklets in its closure. */
function unpackWorklet(worklet) {
  if (!worklet.__workletHash)
    throw new Error(`${worklet.name} is captured by a worklet, but is not one.`);
  const closureEntries = Object.entries(worklet.__closure).map(([name, value]) => [
    name,
    typeof value === 'function' ? unpackWorklet(value) : value,
  ]);
  return new Function(`return ${worklet.__initData.code}`)().bind({
    __closure: Object.fromEntries(closureEntries),
  });
}

test('any sequence of pinches and drags stays inside the chart', () => {
  const fraction = fc.double({ min: -2, max: 2, noNaN: true });
  const gesture = fc.record({
    scale: fc.double({ min: 0.1, max: 10, noNaN: true }),
    x: fraction,
    y: fraction,
  });
  const property = fc.property(fc.array(gesture), (gestures) => {
    const { startHour, spanHours, bottomFraction } = gestures.reduce(
      (viewport, { scale, x, y }) => panViewport(zoomViewport(viewport, scale, x, y), x, y),
      FULL_VIEWPORT,
    );

    expect(Math.min(startHour, bottomFraction, spanHours - 24)).toBeGreaterThanOrEqual(0);
    expect(startHour + spanHours).toBeLessThanOrEqual(336.000001);
    expect(bottomFraction + getVisibleFraction(spanHours)).toBeLessThanOrEqual(1.000001);
  });
  fc.assert(property, CHART_PROPERTY_OPTIONS);
});

test('the opening viewport widens to include an earlier value', () => {
  expect(createViewportAround(200, 30)).toMatchObject({ startHour: 24, spanHours: 240 });
});

test('the text of the point is inside the plot at any age and value', () => {
  const property = fc.property(assessmentInputArbitrary.map(layOutChart), ({ frame, markers }) => {
    const { x, y, width, height } = buildPatientScene(frame, markers).positions['current-text'];

    expect(Math.min(x, y, frame.width - x - width, frame.height - y - height)).toBeGreaterThan(
      -0.001,
    );
  });
  fc.assert(property, CHART_PROPERTY_OPTIONS);
});

test('2004: all four zones are labeled over 14 days on the smallest chart', () => {
  const { model } = layOutChart({ ...BASELINE_INPUT, edition: 'previous' });
  const plot = createPlot({ width: 288, height: chartSizes.minHeight }, 'mgdl', 1);

  const { positions } = buildCurveScene(createFrame(plot, FULL_VIEWPORT), model, []);

  expect(Object.keys(positions)).toEqual(
    expect.arrayContaining(['low', 'lowIntermediate', 'highIntermediate', 'high']),
  );
});

test('2004: the first day of exchange is dashed, and both curves are dotted after 168 h', () => {
  const { lines } = layOutChart({ ...BASELINE_INPUT, edition: 'previous' }).model;

  const styledRanges = lines
    .filter(({ dash }) => dash)
    .map(({ color, dash, points }) => [color, dash, points[0][0], points.at(-1)[0]]);

  expect(styledRanges).toEqual([
    ['exchange', 'dashed', 0, 24],
    ['phototherapy', 'dotted', 168, 336],
    ['exchange', 'dotted', 168, 336],
  ]);
});

test('the per-frame functions give the same result as worklets', () => {
  const { frame, model, markers } = layOutChart({ ...BASELINE_INPUT, edition: 'previous' });
  const calls = [
    [buildCurveScene, frame, model, []],
    [buildPatientScene, frame, markers],
    [createFrame, frame, FULL_VIEWPORT],
    [zoomViewport, FULL_VIEWPORT, 4, 0.5, 0.5],
    [panViewport, FULL_VIEWPORT, 0.1, 0.1],
  ];

  for (const [worklet, ...parameters] of calls) {
    expect(unpackWorklet(worklet)(...parameters)).toEqual(worklet(...parameters));
  }
});
