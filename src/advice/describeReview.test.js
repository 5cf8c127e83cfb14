import { createFakeServices } from '../../test/fakeServices';
import { curves } from '../guideline';
import { describeReview, serializeClinicalData } from './describeReview';

const { hashText } = createFakeServices();

async function createSignOff() {
  const dataChecksum = await hashText(serializeClinicalData());
  return { reviewer: 'the test reviewer', date: '2027-02-01', dataChecksum };
}

test('a sign-off of the bundled data names its reviewer and date', async () => {
  expect(await describeReview(await createSignOff(), hashText)).toBe(
    'Tables and rules checked by the test reviewer on 2027-02-01',
  );
});

test('changing one curve point voids the sign-off', async () => {
  const signOff = await createSignOff();
  const changedPoint = jest.replaceProperty(curves[0].points[47], 'mgdl', 99);

  const status = await describeReview(signOff, hashText);
  changedPoint.restore();

  expect(status).toMatch(/changed after the last clinician check/);
});
