import { createSampleHistory } from '../dev/sampleHistory';
import { NOW } from './support/createDriver';
import { expect, test } from './support/fixtures';

const getEntries = (page) => page.getByTestId('history-entry');

async function swipeLeft(app, entry) {
  const { y } = await entry.boundingBox();
  await app.dragTouches([
    [
      { x: 330, y: y + 30 },
      { x: 90, y: y + 30 },
    ],
  ]);
}

test('a saved and labeled calculation reopens after a reload', async ({ app, page }) => {
  await app.launchApp();
  await app.enterBaby({ value: '14.6' });
  await app.tapButton('Save');
  await app.tapButton('View');
  await app.tapButton('Add label');
  await app.typeInto('Label', 'Cot 4');
  await app.tapButton('Save label');
  await expect(app.getControl('button', 'Edit label: Cot 4')).toBeVisible();

  await page.reload();
  await app.tapButton('History');
  await getEntries(page).tap();

  await expect(page.getByText(/Saved entry from today .* · Cot 4/)).toBeVisible();
  await expect(app.getField('Total bilirubin')).toHaveValue('14.6');
});

test.describe('with three entries', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({
      storedTexts: { calculations: JSON.stringify(createSampleHistory(3, NOW)) },
    });
    await app.tapButton('History');
  });

  const readStoredValues = (page) =>
    page.evaluate(() =>
      JSON.parse(localStorage.calculations).map((record) => record.bilirubinValue),
    );

  test('a swipe deletes one entry, and Undo restores it', async ({ app, page }) => {
    await swipeLeft(app, getEntries(page).filter({ hasText: '14.6' }));
    await expect.poll(() => readStoredValues(page)).toEqual([18.2, 10.9]);

    await app.tapButton('Undo');

    await expect.poll(() => readStoredValues(page)).toEqual([14.6, 18.2, 10.9]);
    await expect(page.getByText('14.6 mg/dL at 48 h').last()).toBeInViewport({ ratio: 1 });
  });

  test('two swipes in a row delete exactly those entries', async ({ app, page }) => {
    await swipeLeft(app, getEntries(page).filter({ hasText: '18.2' }));
    await swipeLeft(app, getEntries(page).filter({ hasText: '14.6' }));

    await expect.poll(() => readStoredValues(page)).toEqual([10.9]);
  });
});
