import * as fc from 'fast-check';
import { assessmentInputArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import { BASELINE_INPUT, createSerumMeasurement } from '../../test/baselineInput';
import { assessBilirubin } from '../engine';
import { buildAdvice } from './buildAdvice';
import { buildNote } from './buildNote';
import { describeInput } from './describeInputs';

const HOURS_MODE_INPUTS = { ageMode: 'hours' };

function createCalculation(overrides) {
  const input = { ...BASELINE_INPUT, ...overrides };
  const result = assessBilirubin(input);
  return { inputs: HOURS_MODE_INPUTS, input, result, advice: buildAdvice(input, result) };
}

const getAdvice = (overrides) => createCalculation(overrides).advice;

function assertForAnyCalculation(predicate) {
  fc.assert(
    fc.property(assessmentInputArbitrary.map(createCalculation), predicate),
    PROPERTY_OPTIONS,
  );
}

test('a line break cannot separate "no" from "risk factor" in the recap', () => {
  expect(describeInput({ ...BASELINE_INPUT, neuroRisk: false })).toContain(
    'no\u00a0risk\u00a0factor',
  );
});

describe('the headline', () => {
  test('is green only below the threshold, with no caution, phototherapy or raised zone', () => {
    assertForAnyCalculation(({ input, result, advice }) => {
      const isReassuring =
        result.recommendation === 'below' &&
        result.cautionIds.length === 0 &&
        input.phototherapyStatus === 'none' &&
        [null, 'low', 'lowIntermediate'].includes(result.riskZone);

      expect(advice.headline.tone === 'reassuring').toBe(isReassuring);
    });
  });

  test('never says start or below during phototherapy', () => {
    assertForAnyCalculation(({ input }) => {
      const { title } = getAdvice({ ...input, phototherapyStatus: 'active' }).headline;

      expect(title).not.toMatch(/start|below|close to|no phototherapy/i);
    });
  });

  test('warns when an unknown trend could mean escalation', () => {
    const { title } = getAdvice({ phototherapyStatus: 'active', bilirubinValue: 19 }).headline;

    expect(title).toBe('Continue phototherapy; escalate if rising');
  });

  test('has the emergency tone exactly when the recommendation is an emergency', () => {
    assertForAnyCalculation(({ input }) => {
      const { result, advice } = createCalculation({ ...input, isUnitInDoubt: false });
      const pickEmergency = (name) => (['escalation', 'exchange'].includes(name) ? name : null);

      expect(pickEmergency(advice.headline.tone)).toBe(pickEmergency(result.recommendation));
    });
  });

  test.each([13, 17, 22, 24])(
    'leads with the serum test for a skin reading of %d',
    (bilirubinValue) => {
      const { title } = getAdvice({ measurementMethod: 'transcutaneous', bilirubinValue }).headline;

      expect(title).toMatch(/^(Serum test now|Confirm with a serum test)/);
    },
  );
});

describe('the follow-up', () => {
  const listTitles = (overrides) => getAdvice(overrides).followUps.map(({ title }) => title);

  test('after phototherapy, a sooner recheck comes with the rebound timing', () => {
    expect(listTitles({ phototherapyStatus: 'stopped', bilirubinValue: 15.9 })).toEqual([
      'Serum bilirubin in 4–24 hours',
      'Rebound check, counted from stopping',
    ]);
  });

  test('from a skin reading that needs serum, it is provisional and has no clock window', () => {
    const [followUp] = getAdvice({ measurementMethod: 'transcutaneous' }).followUps;

    expect(followUp).toMatchObject({ qualifier: 'If the serum value agrees', window: null });
  });

  test.each([
    [36.1, 'Serum bilirubin within 12 hours of starting'],
    [36, 'Serum bilirubin by level and trend'],
  ])('at 48 h with a start at %d h, it is "%s"', (phototherapyStartAgeHours, title) => {
    expect(listTitles({ phototherapyStatus: 'active', phototherapyStartAgeHours })).toEqual([
      title,
    ]);
  });

  test('2004: both columns show when they differ, the sooner first', () => {
    expect(listTitles({ edition: 'previous', bilirubinValue: 11.9 })).toEqual([
      'Recheck within 24 hours',
      'Visit within 2 days; consider a test',
    ]);
  });

  test.each([
    [19.9, 'Serum bilirubin in 4–6 hours'],
    [20, 'Serum bilirubin in 3–4 hours'],
  ])('2004: phototherapy at %d mg/dL gives "%s"', (bilirubinValue, title) => {
    expect(listTitles({ edition: 'previous', bilirubinValue })).toEqual([title]);
  });

  test('starting phototherapy gives its stop level in the selected unit', () => {
    expect(getAdvice({ unit: 'umol', bilirubinValue: 280 }).followUps[0].detail).toMatch(
      /239 μmol\/L/,
    );
  });
});

test.each([
  [{}, true],
  [{ bilirubinValue: 17.1 }, false],
  [{ gestWeeks: 37, bilirubinValue: 16 }, false],
  [{ ageHours: 47.9, bilirubinValue: 16 }, false],
  [{ neuroRisk: true, bilirubinValue: 14 }, false],
  [{ phototherapyStatus: 'stopped' }, false],
  [{ edition: 'previous', bilirubinValue: 15.5 }, false],
])('at 17.0 mg/dL with %j, home phototherapy is offered: %s', (overrides, isOffered) => {
  expect(getAdvice({ bilirubinValue: 17, ...overrides }).homePhototherapy !== null).toBe(isOffered);
});

test('a fall is described in the selected unit', () => {
  const earlierMeasurements = [createSerumMeasurement(38, 16)];

  expect(getAdvice({ unit: 'umol', bilirubinValue: 240, earlierMeasurements }).trend).toMatchObject(
    {
      title: 'Falling 3.4 μmol/L per hour',
      detail: 'Down 34 μmol/L over 10 hours.',
    },
  );
});

describe('the note', () => {
  test('is plain ASCII, with no unreplaced character or placeholder', () => {
    assertForAnyCalculation((calculation) => {
      expect(buildNote(calculation, true)).not.toMatch(
        /[^\n -~]|[?]\w|\w[?]\w|[{}]|null|undefined|NaN/,
      );
    });
  });

  test('has a line for every caution on the card', () => {
    assertForAnyCalculation((calculation) => {
      const cautionLines = buildNote(calculation, true).match(/^Caution: /gm) ?? [];

      expect(cautionLines).toHaveLength(calculation.result.cautionIds.length);
    });
  });

  test('holds the steps of an emergency', () => {
    expect(buildNote(createCalculation({ bilirubinValue: 22 }), true)).toMatch(
      /Emergency steps: .*30 uW\/cm2\/nm.*type and crossmatch/,
    );
  });

  test('holds the inputs, trend, thresholds and advice', () => {
    const calculation = createCalculation({
      gestWeeks: 40,
      unit: 'umol',
      bilirubinValue: 260,
      earlierMeasurements: [createSerumMeasurement(24, 8)],
    });
    const inputs = {
      ageMode: 'times',
      birthAt: Date.parse('2027-01-08T08:00'),
      sampleAt: Date.parse('2027-01-10T08:00'),
    };

    expect(buildNote({ ...calculation, inputs }, true).split('\n')).toEqual([
      'Bilimark: Current guideline (AAP 2022)',
      'Gestation: >=40 wk. Neurotoxicity risk factor: no.',
      'Born 2027-01-08 08:00; sampled 2027-01-10 08:00.',
      'Age: 48 h (2 days); never had phototherapy.',
      'Total bilirubin: Serum 260 umol/L.',
      'Earlier: Serum 137 umol/L at 24 h.',
      'Trend: Rising 5.1 umol/L per hour. Up 123 umol/L over 24 hours.',
      'Phototherapy threshold: 291 umol/L (value is 31 below).',
      'Escalation threshold: 376 umol/L (value is 116 below).',
      'Exchange threshold: 410 umol/L (value is 150 below).',
      'Recommendation: Close to phototherapy.',
      expect.stringMatching(
        /^Follow-up: Serum bilirubin in 4-24 hours \(2027-01-10 12:00 to 2027-01-11 08:00\)\./,
      ),
      expect.stringMatching(/^Caution: Rapid rise\./),
      'Decision support only; apply clinical judgment.',
    ]);
  });
});
