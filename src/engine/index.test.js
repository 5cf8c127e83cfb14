import { assessBilirubin, assessThresholds, calculateAgeHours } from '.';
import { BASELINE_INPUT, createSerumMeasurement } from '../../test/baselineInput';
import assessmentCases from '../../test/fixtures/assessment_cases.json';

const assessWith = (overrides) => assessBilirubin({ ...BASELINE_INPUT, ...overrides });

test.each(assessmentCases)('reference case: $name', ({ input, expected }) => {
  expect(assessBilirubin(input)).toMatchObject(expected);
});

test.each([
  [38, false, 'lower'],
  [38, true, 'medium'],
  [37, false, 'medium'],
  [37, true, 'higher'],
])('2004: %i weeks with neuroRisk %s is the %s group', (gestWeeks, neuroRisk, expectedGroup) => {
  const { photoCurve, exchangeCurve } = assessWith({ edition: 'previous', gestWeeks, neuroRisk });

  expect([photoCurve.group, exchangeCurve.group]).toEqual([expectedGroup, expectedGroup]);
});

test('2004: a rise during phototherapy keeps the exchange curve', () => {
  const result = assessWith({
    edition: 'previous',
    phototherapyStatus: 'active',
    phototherapyStartAgeHours: 38,
    earlierMeasurements: [createSerumMeasurement(38, 14)],
  });

  expect(result).toMatchObject({ isRisingDuringPhototherapy: true, exchangeThresholdMgdl: 22.2 });
});

test.each([
  [32.2, true],
  [32.1, false],
])('with a start at 38.2 h, a lower value at %d h counts as a rise: %s', (ageHours, expected) => {
  const result = assessWith({
    phototherapyStatus: 'active',
    phototherapyStartAgeHours: 38.2,
    earlierMeasurements: [createSerumMeasurement(ageHours, 14)],
  });

  expect(result.isRisingDuringPhototherapy).toBe(expected);
});

test.each([
  [24, false],
  [24.1, true],
])('a rise of 0.25 per hour at %d h is rapid: %s', (ageHours, expected) => {
  const earlierMeasurements = [createSerumMeasurement(ageHours - 8, 5)];
  const { cautionIds } = assessWith({ ageHours, bilirubinValue: 7, earlierMeasurements });

  expect(cautionIds.includes('rapidRise')).toBe(expected);
});

test('a negative rate ending in a half rounds toward positive', () => {
  const earlierMeasurements = [createSerumMeasurement(40, 15.6)];

  expect(assessWith({ earlierMeasurements }).riseRateMgdlPerHour).toBe(-0.12);
});

test('isUnitInDoubt: false removes the unit caution', () => {
  expect(assessWith({ unit: 'umol', bilirubinValue: 18, isUnitInDoubt: false }).cautionIds).toEqual(
    [],
  );
});

test('thresholds without a measurement use the lower curves after an earlier rise', () => {
  const thresholds = assessThresholds({
    ...BASELINE_INPUT,
    phototherapyStatus: 'active',
    phototherapyStartAgeHours: 38,
    earlierMeasurements: [createSerumMeasurement(38, 17), createSerumMeasurement(44, 17.5)],
  });

  expect(thresholds.escalationThresholdMgdl).toBe(18.1);
});

test('age is the difference of two instants across a clock change', () => {
  const birthAt = Date.parse('2026-10-31T20:00-04:00');
  const sampleAt = Date.parse('2026-11-01T19:30-05:00');

  expect(calculateAgeHours(birthAt, sampleAt)).toBe(24.5);
});

const createMeasurements = (ages) => ages.map((ageHours) => createSerumMeasurement(ageHours, 8));

test.each([
  [{ edition: '2022' }, /edition .* "2022"/],
  [{ gestWeeks: 34 }, /gestWeeks .* 34/],
  [{ gestWeeks: 37.5 }, /gestWeeks .* 37.5/],
  [{ neuroRisk: undefined }, /neuroRisk .* undefined/],
  [{ ageHours: 336.1 }, /ageHours .* 336.1/],
  [{ ageHours: -0.1 }, /ageHours .* -0.1/],
  [{ ageHours: '48' }, /ageHours .* "48"/],
  [{ bilirubinValue: NaN }, /bilirubinValue .* NaN/],
  [{ bilirubinValue: 40.1 }, /bilirubinValue .* 40.1/],
  [{ bilirubinValue: 1, unit: 'umol' }, /bilirubinValue .* 1\./],
  [{ unit: 'mmol' }, /unit .* "mmol"/],
  [{ measurementMethod: 'skin' }, /measurementMethod .* "skin"/],
  [{ phototherapyStatus: 'on' }, /phototherapyStatus .* "on"/],
  [{ phototherapyStatus: 'active', phototherapyStartAgeHours: 49 }, /StartAgeHours .* 49/],
  [{ earlierMeasurements: createMeasurements([48]) }, /earlierMeasurements\[0\].ageHours .* 48/],
  [{ earlierMeasurements: createMeasurements([9, 9]) }, /earlierMeasurements\[1\].ageHours .* 9/],
  [{ earlierMeasurements: createMeasurements([...Array(13).keys()]) }, /length .* 13/],
  [{ earlierMeasurements: [null] }, /earlierMeasurements\[0\].unit/],
])('invalid input %j throws a RangeError naming parameter and value', (overrides, message) => {
  expect(() => assessWith(overrides)).toThrow(RangeError);
  expect(() => assessWith(overrides)).toThrow(message);
});
