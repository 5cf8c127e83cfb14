import axe from 'axe-core';
import { expect, test } from './support/fixtures';
import { showState, STATES } from './support/states';

const MIN_TARGET_SIZE = 44;

async function findSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findSmallTargets(page) {
  return page.locator('button, input, [role=radio], [role=switch], [role=link]').evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => element.checkVisibility())
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TARGET_SIZE,
  );
}

test.use({ reducedMotion: 'reduce' });

for (const [name, state] of Object.entries(STATES)) {
  test(`${name} has no serious axe violation or small target`, async ({ app, page }) => {
    await showState(app, state);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await expect.poll(() => findSeriousViolations(page)).toEqual([]);
    }
    expect(await findSmallTargets(page)).toEqual([]);
  });
}
