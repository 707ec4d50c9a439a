import { DEVICE_MODELS } from '../dev/fakes/deviceState';
import { test } from './preview';
import { SCENARIOS } from './scenarios/allScenarios';
import { createStateWithWidget } from './scenarios/scenario';

const ANIMATION_DURATION_MS = 800;
const VARIANTS = {
  dark: { model: 'iphone' },
  light: { model: 'iphone', appearance: 'light' },
  keyboard: { model: 'iphone', showsKeyboard: true },
  'large-text': { model: 'iphone', fontScale: 2 },
  'small-phone': {
    model: 'smallIphone',
    showsKeyboard: true,
    is24HourFormat: false,
  },
  'tablet-portrait': { model: 'ipadPortrait', appearance: 'light' },
  'tablet-landscape': { model: 'ipadLandscape' },
  'tablet-keyboard': { model: 'ipadLandscape', showsKeyboard: true },
  android: { model: 'android' },
};

test.use({ viewport: { width: 2400, height: 1300 }, deviceScaleFactor: 1.5 });

for (const [variant, variantState] of Object.entries(VARIANTS)) {
  const { platform } = DEVICE_MODELS[variantState.model];
  for (const scenario of SCENARIOS) {
    test(`${variant}: ${scenario.name}`, async ({ preview, page }) => {
      let captureCount = 0;
      async function captureState(name) {
        await page.mouse.move(0, 0);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await preview.app.screenshot({
          path: `screenshots/${variant}/${scenario.name}-${String(
            ++captureCount,
          ).padStart(2, '0')}-${name}.png`,
        });
      }
      await preview.startApp({
        ...scenario.getDeviceState?.(platform),
        ...variantState,
      });
      await scenario.runSteps(preview, captureState, platform === 'ios');
    });
  }
}

for (const appearance of ['dark', 'light']) {
  test(`${appearance}: widgets`, async ({ preview, page }) => {
    await preview.startApp({ ...createStateWithWidget('ios'), appearance });
    await preview.createLayout('Desk');
    await preview.addWidget('Medium', 'Work');
    await preview.addWidget('Small', 'Desk');
    await preview.addWidget('Small', 'No layout');
    await preview.pressControl('Back');
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await preview.homeScreen.screenshot({
      path: `screenshots/${appearance}/widgets-1-states.png`,
    });
    await preview.pressPreviewControl('Trial 31 days old');
    await preview.homeScreen.getByText('Trial ended').first().waitFor();
    await preview.homeScreen.screenshot({
      path: `screenshots/${appearance}/widgets-2-locked.png`,
    });
  });
}
