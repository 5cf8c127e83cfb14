import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { extractTexts } from '../../scripts/reviewReport/extractTexts';

// describeReview.js formats the review status, which is not clinical.
const FILE_NAMES = readdirSync(__dirname).filter((name) => !/\.test\.|^describeReview/.test(name));

test.each(FILE_NAMES)('%s has no wording outside the signed data', (fileName) => {
  const texts = extractTexts(readFileSync(path.join(__dirname, fileName), 'utf8'));

  expect(texts).toEqual([]);
});
