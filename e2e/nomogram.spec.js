import { expect, test } from './support/fixtures';

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const getMarker = (page) => page.getByTestId('chart').getByTestId('chart-view-current');
const getHourTicks = (page) => page.getByTestId('chart').getByTestId(/^chart-view-hour-/);

function pinchAbout(app, { x, y }) {
  return app.dragTouches(
    [-1, 1].map((sign) => [
      { x: x + sign * 25, y },
      { x: x + sign * 100, y },
    ]),
  );
}

test.beforeEach(async ({ app, page }) => {
  await app.launchApp();
  await app.enterBaby({ value: '14.6' });
  await app.tapButton('Open nomogram');
  await expect(getHourTicks(page)).toHaveText(['0', '24', '48', '72', '96', '120']);
});

test('a pinch zooms about the fingers, and the ticks follow', async ({ app, page }) => {
  const markerBefore = await getCenter(getMarker(page));

  await pinchAbout(app, markerBefore);

  await expect(getHourTicks(page).filter({ hasText: '60' })).toBeVisible();
  const markerAfter = await getCenter(getMarker(page));
  expect(Math.hypot(markerAfter.x - markerBefore.x, markerAfter.y - markerBefore.y)).toBeLessThan(
    12,
  );
});

test('a drag pans, and stops at the end of the chart', async ({ app, page }) => {
  const { y } = await getCenter(getMarker(page));

  for (let dragCount = 0; dragCount < 3; dragCount += 1) {
    await app.dragTouches([
      [
        { x: 350, y },
        { x: 60, y },
      ],
    ]);
  }

  await expect(getHourTicks(page)).toHaveText(['216', '240', '264', '288', '312', '336']);
  await expect(getMarker(page)).toHaveCSS('opacity', '0');
});

test('a tap reads out the curves at that hour', async ({ page }) => {
  const { x, y, width } = await page.getByTestId('chart-plot').boundingBox();

  await page.touchscreen.tap(x + (width * 84) / 120, y + 50);

  await expect(page.getByTestId('read-out')).toContainText(/at 84 hours.*19\.9.*24\.6.*26\.6/);
});
