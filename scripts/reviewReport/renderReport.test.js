import escapeHtml from 'escape-html';
import { createFakeServices } from '../../test/fakeServices';
import { serializeClinicalData } from '../../src/advice/describeReview';
import { clinicalData, curves } from '../../src/guideline';
import { renderReport } from './renderReport';

let report;

beforeAll(async () => {
  report = await renderReport();
});

function listStrings(value) {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) =>
        key === 'appliesWhen' ? [] : listStrings(child),
      )
    : [];
}

test('the report has every sentence and link of the bundled data', () => {
  const fragments = listStrings(clinicalData)
    .filter((text) => /\s|^https:/.test(text))
    .flatMap((text) => text.split(/\{.*?\}/));

  expect(fragments.length).toBeGreaterThan(200);
  expect(fragments.filter((fragment) => !report.includes(escapeHtml(fragment)))).toEqual([]);
});

test('the report has a cell for every curve point', () => {
  const pointCount = curves.flatMap(({ points }) => points).length;
  const curveTables = report.match(/<table class="numbers">.*?<\/table>/gs).join('');

  expect(curveTables.match(/<td>\d+\.\d<\/td>/g)).toHaveLength(pointCount);
});

test('every limit named in a rule has a value', () => {
  expect(report).toContain('exchange threshold minus 2 mg/dL');
  expect(report).not.toContain('undefined');
});

test('hour 48 of a 2022 table is the first cell of day 2', () => {
  const table = report.match(/Phototherapy, 38 weeks, no neurotoxicity.*?<\/table>/s)[0];

  expect(table).toContain('<tr><td>2</td><td>16.0</td>');
});

test('the sign-off block has the checksum that the app verifies', async () => {
  const checksum = await createFakeServices().hashText(serializeClinicalData());

  expect(report).toMatch(new RegExp(`Sign-off.*${checksum}`, 's'));
});

test.each([
  ['an input error', 'Use only one decimal point.'],
  ['an input error with a value', '[time name] is before birth.'],
  ['a prompt', 'Is this the same baby?'],
  ['a storage message', 'History could not be read'],
])('the appendix has %s from the code', (name, text) => {
  expect(report.split('<h2>Appendix')[1]).toContain(text);
});

test('a worked example is the note that the app calculates', () => {
  expect(report).toContain('Phototherapy threshold: 16.0 mg/dL (value is 1.4 below).');
});
