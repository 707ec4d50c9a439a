import { within } from '@testing-library/react-native';
import { openHome } from '../../../dev/testing/homeLayout';
import {
  changeDevice,
  getTile,
  pressControl,
} from '../../../dev/testing/renderApp';
import { createSampleState } from '../../../dev/testing/sampleState';

const WHATSAPP_TARGET = 'android-app://com.whatsapp';

function openHomeOn(model, missingTargets = []) {
  return openHome({ ...createSampleState('android'), model, missingTargets });
}

function hasAppIcon() {
  return (
    within(getTile('WhatsApp')).queryByTestId('app-icon', {
      includeHiddenElements: true,
    }) !== null
  );
}

test.each([
  ['an installed Android app shows its own icon', 'android', [], true],
  [
    'a missing Android app shows its symbol',
    'android',
    [WHATSAPP_TARGET],
    false,
  ],
  ['an Android app shows its symbol on iOS', 'iphone', [], false],
])('%s', async (_name, model, missingTargets, expected) => {
  await openHomeOn(model, missingTargets);
  expect(hasAppIcon()).toBe(expected);
});

test('an app that was installed meanwhile shows its icon on the return to Pegboard', async () => {
  const device = await openHomeOn('android', [WHATSAPP_TARGET]);
  device.setState({ missingTargets: [] });
  await changeDevice(device.events.foreground.emit);
  expect(hasAppIcon()).toBe(true);
});

test('Uniform Icon Style replaces an app’s own icon', async () => {
  await openHomeOn('android');
  await pressControl('Uniform Icon Style');
  expect(hasAppIcon()).toBe(false);
});

test('undoing Uniform Icon Style brings an app’s own icon back', async () => {
  await openHomeOn('android');
  await pressControl('Uniform Icon Style');
  await pressControl('Undo');
  expect(hasAppIcon()).toBe(true);
});
