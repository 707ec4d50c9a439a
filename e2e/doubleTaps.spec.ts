import { expect } from '@playwright/test';
import { DEVICE_STORAGE_KEY } from '../dev/preview/deviceStorageKey';
import { createSampleState } from '../dev/testing/sampleState';
import { test } from './preview';
import { SCENARIOS } from './scenarios/allScenarios';
import { createStateWithWidget, type Scenario } from './scenarios/scenario';
import { installSecondTaps } from './secondTaps';

/** Matches the role and the name of the controls that accept every tap. */
const REPEATABLE_PATTERN =
  '^(switch Labels|radio |button (More|Fewer) (columns|rows)|button Undo last)';

/** Presses the submitting buttons that the other scenarios only show. */
const SUBMIT_SCENARIO: Scenario = {
  name: 'submit',
  getDeviceState: createStateWithWidget,
  async runSteps(preview) {
    await preview.duplicateLayout('Travel');
    await preview.pressControl('Open');
    for (const action of ['Duplicate', 'Delete', 'Edit']) {
      await preview.openItemMenu('Uber');
      await preview.pressControl(action);
    }
    await preview.fillField('Title', 'Taxi');
    await preview.pressControl('Save');
    await preview.getTile('Taxi').click();
    await preview.fillField('Title', 'Cab');
    await preview.pressControl('Back');
    await preview.pressControl('Keep editing');
    await preview.pressControl('Back');
    await preview.pressControl('Discard');
    await preview.getTile('Taxi').click();
    await preview.pressControl('Delete item');
    await preview.pressControl('Add item');
    await preview.fillField('Search apps', 'Café Bar');
    await preview.pressControl('Add it anyway');
    await preview.pressControl('Guess scheme');
    await preview.pressControl('Use cafebar://');
    await preview.pressControl('Website', 'tab');
    await preview.fillField('Web address', 'example.org');
    await preview.pressControl('Add website');
    await preview.pressControl('Automation', 'tab');
    await preview.fillField('Shortcut name', 'Log water');
    await preview.pressControl('Add automation');
    await preview.pressControl('Live tile', 'tab');
    await preview.pressControl('World clock', 'tab');
    await preview.fillField('Search cities', 'tokyo');
    await preview.pressControl(/^Tokyo, /);
    await preview.pressControl('Add world clock');
    await preview.pressControl('Countdown', 'tab');
    await preview.fillField('Title', 'Trip');
    await preview.pressControl('Add countdown');
    await preview.pressControl(/^Done/);
    await expect(preview.getTiles()).toHaveCount(8);
  },
};

for (const model of ['iphone', 'smallIphone']) {
  for (const scenario of [...SCENARIOS, SUBMIT_SCENARIO]) {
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

  test('taps on two adjacent catalog rows both count', async ({ preview }) => {
    await preview.pressControl('Add item');
    const rows = preview.app.getByRole('checkbox', { checked: false });
    await rows.first().click();
    // `force` sends the click without waiting for an overlay to disappear.
    await rows.first().click({ force: true });
    await preview.pressControl(/^Done/);
    await expect(preview.getTiles()).toHaveCount(6);
  });
});
