import * as fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20220805, numRuns: 1500 };

const createTenthsArbitrary = (min, max) => fc.integer({ min, max }).map((tenths) => tenths / 10);

export const mgdlArbitrary = createTenthsArbitrary(1, 400);
const umolArbitrary = fc.integer({ min: 2, max: 684 });
const methodArbitrary = fc.constantFrom('serum', 'transcutaneous');

const valueArbitrary = fc.oneof(
  fc.record({ unit: fc.constant('mgdl'), bilirubinValue: mgdlArbitrary }),
  fc.record({ unit: fc.constant('umol'), bilirubinValue: umolArbitrary }),
);

function createEarlierMeasurementsArbitrary(ageTenths) {
  if (ageTenths === 0) return fc.constant([]);
  const measurementArbitrary = fc
    .tuple(createTenthsArbitrary(0, ageTenths - 1), methodArbitrary, valueArbitrary)
    .map(([ageHours, measurementMethod, value]) => ({ ageHours, measurementMethod, ...value }));
  return fc.uniqueArray(measurementArbitrary, { maxLength: 3, selector: (item) => item.ageHours });
}

// Most rule boundaries are in the first three days, so half the ages are drawn from them.
const ageTenthsArbitrary = fc.oneof(fc.nat(800), fc.nat(3360));

/** Any valid input of assessBilirubin. */
export const assessmentInputArbitrary = fc
  .tuple(ageTenthsArbitrary, valueArbitrary)
  .chain(([ageTenths, value]) =>
    fc
      .record({
        edition: fc.constantFrom('current', 'previous'),
        gestWeeks: fc.integer({ min: 35, max: 40 }),
        neuroRisk: fc.boolean(),
        measurementMethod: methodArbitrary,
        phototherapyStatus: fc.constantFrom('none', 'none', 'active', 'stopped'),
        phototherapyStartAgeHours: fc.option(createTenthsArbitrary(0, ageTenths)),
        earlierMeasurements: createEarlierMeasurementsArbitrary(ageTenths),
      })
      .map((fields) => ({ ...fields, ...value, ageHours: ageTenths / 10 })),
  );
