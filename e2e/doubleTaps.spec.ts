import { expect } from '@playwright/test';
import { DEVICE_STORAGE_KEY } from '../dev/preview/deviceStorageKey';
import { createSampleState } from '../dev/testing/sampleState';
import { test } from './preview';
import { SCENARIOS } from './scenarios/allScenarios';
import { installSecondTaps } from './secondTaps';

/** Matches the role and the name of the controls that accept every tap. */
const REPEATABLE_PATTERN =
  '^(switch Labels|radio |button (More|Fewer) (columns|rows)|button Undo last)';

for (const model of ['iphone', 'smallIphone']) {
  for (const scenario of SCENARIOS) {
    test(`no second tap has an effect in the ${scenario.name} scenario on ${model}`, async ({
      preview,
      page,
    }) => {
      await page.addInitScript(installSecondTaps, {
        storageKey: DEVICE_STORAGE_KEY,
        repeatablePattern: REPEATABLE_PATTERN,
      });
      const waitForSecondTap = () =>
        page.locator('#second-tap-pending').waitFor({ state: 'detached' });
      await preview.startApp({ ...scenario.getDeviceState?.('ios'), model });

      await scenario.runSteps(preview, waitForSecondTap, true);
      await waitForSecondTap();

      const secondTaps = await page.evaluate(() => window.secondTaps);
      expect(secondTaps).not.toEqual([]);
      expect(
        secondTaps.filter(tap => tap.reachedName || tap.hasChangedState),
      ).toEqual([]);
    });
  }
}

test.describe('with real input', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.startApp(createSampleState());
    await preview.openLayout('Travel');
  });

  test('a double tap on Add date tile adds one tile', async ({ preview }) => {
    await preview.openAddTab('Live tile');
    await preview.getControl('button', 'Add date tile').dblclick();
    await preview.pressControl(/^Done/);
    await expect(preview.getTiles()).toHaveCount(5);
  });

  test('a stepper accepts both taps', async ({ preview }) => {
    await preview.getControl('button', 'More columns').dblclick();
    await expect(preview.app.getByLabel('6 columns')).toBeVisible();
  });

  test('taps on two adjacent catalog rows both count', async ({
    preview,
    page,
  }) => {
    await preview.pressControl('Add item');
    const rows = preview.app.getByRole('checkbox', { checked: false });
    await rows.nth(1).hover();
    const boxes = [
      await rows.nth(0).boundingBox(),
      await rows.nth(1).boundingBox(),
    ];
    for (const { x, y, width, height } of boxes) {
      await page.mouse.click(x + width / 2, y + height / 2);
    }
    await preview.pressControl(/^Done/);
    await expect(preview.getTiles()).toHaveCount(6);
  });
});
