import { expect, test } from './support/fixtures';
import { enterRiseDuringPhototherapy } from './support/states';

async function enterRapidRise(app) {
  await app.enterBaby({ age: '24', value: '8.0' });
  await app.tapButton('Repeat value');
  await app.enterRepeat('48', '14.0');
}

const CASES = {
  'a rapid rise': {
    enterCase: enterRapidRise,
    expectedCard: /Rapid rise.*0\.25 mg\/dL per hour/,
    pointCount: 2,
  },
  'a rise during phototherapy': {
    enterCase: enterRiseDuringPhototherapy,
    expectedCard: /Escalate care now.*Escalation18\.1/,
    pointCount: 2,
  },
  'the stop level': {
    enterCase: (app) =>
      app.enterBaby({ options: ['On now'], startAge: '48', age: '70', value: '14.0' }),
    expectedCard: /Phototherapy may stop.*Rebound check/,
    pointCount: 1,
  },
};

async function copyNote(app) {
  await app.page.evaluate(() => navigator.clipboard.writeText(''));
  await app.tapButton('Copy');
  await expect(app.page.getByText('Note copied')).toBeVisible();
  return app.page.evaluate(() => navigator.clipboard.readText());
}

for (const [name, { enterCase, expectedCard, pointCount }] of Object.entries(CASES)) {
  test(`${name} shows on the card and the chart`, async ({ app }) => {
    await app.launchApp();

    await enterCase(app);

    await expect(app.resultCard).toContainText(expectedCard);
    await expect(app.resultCard.getByTestId('chart-circle')).toHaveCount(pointCount);
  });

  test(`${name} gives the same card and note after a restart`, async ({ app, page }) => {
    await app.launchApp();
    await enterCase(app);
    await app.tapButton('Save to History');
    const note = await copyNote(app);
    const cardText = await app.resultCard.textContent();

    await page.reload();
    await app.tapButton('History');
    await page.getByTestId('history-entry').tap();

    await expect(app.resultCard).toHaveText(cardText);
    expect(await copyNote(app)).toBe(note);
    expect(note).toContain('Recommendation: ');
  });
}
