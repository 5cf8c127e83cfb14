import { test } from './support/fixtures';
import { showState, STATES } from './support/states';

const SETTLE_MS = 500;

/** Returns how many pixels of the visible screen's content are outside its scroll view. */
function measureOverflow() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

for (const [name, state] of Object.entries(STATES)) {
  test(name, async ({ app, page }, { project }) => {
    const outputPath = `output/screenshots/${project.name.replace('screenshots-', '')}/${name}`;
    await showState(app, state);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `${outputPath}.png` });

    const overflow = Math.min(await page.evaluate(measureOverflow), 3000);
    if (overflow === 0) return;
    const { width, height } = page.viewportSize();
    await page.setViewportSize({ width, height: height + overflow });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `${outputPath}.full.png` });
  });
}
