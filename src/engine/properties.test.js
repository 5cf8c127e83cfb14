import * as fc from 'fast-check';
import { assessBilirubin, convertMeasurement } from '.';
import { assessmentInputArbitrary, mgdlArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';

const MILDEST_FIRST = ['below', 'nearPhoto', 'phototherapy', 'escalation', 'exchange'];

const getSeverity = (input) => MILDEST_FIRST.indexOf(assessBilirubin(input).recommendation);

function assertForAnyInput(predicate) {
  fc.assert(fc.property(assessmentInputArbitrary, predicate), PROPERTY_OPTIONS);
}

test('a higher value never gives a milder recommendation', () => {
  const property = fc.property(
    assessmentInputArbitrary,
    mgdlArbitrary,
    mgdlArbitrary,
    (input, firstValue, secondValue) => {
      const getSeverityAt = (bilirubinValue) =>
        getSeverity({ ...input, unit: 'mgdl', bilirubinValue });

      expect(getSeverityAt(Math.max(firstValue, secondValue))).toBeGreaterThanOrEqual(
        getSeverityAt(Math.min(firstValue, secondValue)),
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the risk switch never raises a threshold', () => {
  assertForAnyInput((input) => {
    const withRisk = assessBilirubin({ ...input, neuroRisk: true });
    const withoutRisk = assessBilirubin({ ...input, neuroRisk: false });

    expect(withRisk.photoThresholdMgdl).toBeLessThanOrEqual(withoutRisk.photoThresholdMgdl);
    expect(withRisk.exchangeThresholdMgdl).toBeLessThanOrEqual(withoutRisk.exchangeThresholdMgdl);
  });
});

test('the recommendation agrees with the displayed numbers in both units', () => {
  assertForAnyInput((anyInput) => {
    const getDisplayedLevel = (mgdl) =>
      anyInput.unit === 'mgdl' ? mgdl : Math.floor((Math.round(mgdl * 10) * 171 + 50) / 100);
    const displayStep = anyInput.unit === 'mgdl' ? 0.1 : 1;
    const { photoThresholdMgdl, exchangeThresholdMgdl } = assessBilirubin(anyInput);
    const boundaryValues = [photoThresholdMgdl, exchangeThresholdMgdl - 2, exchangeThresholdMgdl]
      .map(getDisplayedLevel)
      .flatMap((level) => [level, level - displayStep])
      .map((value) => Number(value.toFixed(1)));

    for (const bilirubinValue of [anyInput.bilirubinValue, ...boundaryValues]) {
      const result = assessBilirubin({ ...anyInput, bilirubinValue });
      const highestReached = [
        ['exchange', result.exchangeThresholdMgdl],
        ['escalation', result.escalationThresholdMgdl],
        ['phototherapy', result.photoThresholdMgdl],
      ].find(([, mgdl]) => mgdl !== null && bilirubinValue >= getDisplayedLevel(mgdl));

      expect(result.recommendation).toMatch(highestReached?.[0] ?? /below|nearPhoto/);
    }
  });
});

test('converting the value to the other unit never gives a milder recommendation', () => {
  assertForAnyInput((input) => {
    const unit = input.unit === 'mgdl' ? 'umol' : 'mgdl';
    const convertedInput = { ...input, unit, bilirubinValue: convertMeasurement(input, unit) };

    expect(getSeverity(convertedInput)).toBeGreaterThanOrEqual(getSeverity(input));
  });
});

test('the order of earlier measurements does not change the result', () => {
  assertForAnyInput((input) => {
    const earlierMeasurements = [...input.earlierMeasurements].reverse();

    expect(assessBilirubin({ ...input, earlierMeasurements })).toEqual(assessBilirubin(input));
  });
});

test('stopping is offered only below the phototherapy threshold, on a serum value', () => {
  assertForAnyInput((input) => {
    const { followUpId, recommendation } = assessBilirubin(input);
    const isStopSafe =
      ['below', 'nearPhoto'].includes(recommendation) && input.measurementMethod === 'serum';

    expect(followUpId !== 'stopPhototherapyOption' || isStopSafe).toBe(true);
  });
});
