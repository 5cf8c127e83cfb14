import { PREVIEW_URL } from './support/browser';
import { expect, test } from './support/fixtures';

// A 390×844 phone's status bar and home bar, which the browser does not draw.
const SYSTEM_BARS_HEIGHT = 47 + 34;

test('from first launch, three taps and the digits give the result', async ({ app, page }) => {
  await page.goto('/');
  await app.tapButton('I understand');

  await app.selectOption('38 weeks');
  await app.getField('Age in hours').tap();
  await page.keyboard.type('48');
  await app.tapButton('Next');
  await page.keyboard.type('14.6');

  await expect(page.getByTestId('keypad-bar')).toContainText('Close to phototherapy');
  await expect(app.resultCard).toContainText(/Serum bilirubin in 4–24 hours.*16\.0.*22\.0.*24\.0/);
});

const UNSCROLLED_CASES = {
  'a near value': { value: '14.6' },
  'an emergency': { value: '24.5' },
  'both 2004 columns': { options: ['Previous · 2004'], value: '11.9' },
};

for (const [name, baby] of Object.entries(UNSCROLLED_CASES)) {
  test(`${name}: the recommendation and follow-up need no scrolling`, async ({ app, page }) => {
    await page.setViewportSize({ width: 390, height: 844 - SYSTEM_BARS_HEIGHT });
    await app.launchApp();

    await app.enterBaby(baby);

    await expect(app.getControl('button', 'New baby')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('follow-up').last()).toBeInViewport({ ratio: 1 });
  });
}

for (const [width, expectedText] of [
  [320, '14.6'],
  [390, '14.6 at 48 h'],
]) {
  test(`at ${width} pt, the thumbnail's point reads "${expectedText}"`, async ({ app, page }) => {
    await page.setViewportSize({ width, height: 844 });
    await app.launchApp();

    await app.enterBaby({ value: '14.6' });

    await expect(page.getByTestId('chart-view-current-text')).toHaveText(expectedText);
  });
}

test('Done brings the result into view on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launchApp();

  await app.enterBaby({ value: '14.6' });

  await expect(page.getByTestId('follow-up')).toBeInViewport({ ratio: 1 });
});

test('Done brings an error about an earlier value into view on a small phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launchApp();
  await app.enterBaby({ value: '14.6' });
  await app.tapButton('Repeat value');

  await app.enterRepeat('40', '15');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('calculating and charting make no network request', async ({ app, page }) => {
  await app.launchApp();
  await app.resultCard.waitFor();
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url().replace(PREVIEW_URL, '')));

  await app.enterBaby({ value: '14.6' });
  await app.tapButton('Open nomogram');
  await expect(page.getByTestId('chart')).toContainText('14.6 at 48 h');

  expect(requestedUrls).toEqual([]);
});
