import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import {
  changeDevice,
  fillField,
  openLayout,
  pressControl,
  renderApp,
} from '../dev/testing/renderApp';
import { createSampleState } from '../dev/testing/sampleState';

async function openLayoutMenu() {
  await renderApp(createSampleState());
  await pressControl('Actions for Home');
}

async function openDiscardDialog() {
  await renderApp(createSampleState());
  await openLayout('Home');
  await pressControl('Add item');
  await pressControl('Website', 'tab');
  await fillField('Web address', 'example.org');
  await pressControl(/^Done/);
}

function isSwipeBackEnabled() {
  return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props
    .gestureEnabled;
}

afterEach(() => jest.restoreAllMocks());

describe('swiping back', () => {
  beforeEach(async () => {
    await renderApp(createSampleState());
    await openLayout('Home');
    await pressControl('Add item');
  });

  test('is off while a sheet is open', () => {
    expect(isSwipeBackEnabled()).toBe(false);
  });

  test('is on again once the sheet has closed', async () => {
    await pressControl(/^Done/);
    expect(isSwipeBackEnabled()).toBe(true);
  });
});

test('a dialog closes the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openDiscardDialog();
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a dialog hides the sheet beneath it from screen readers', async () => {
  await openDiscardDialog();
  const field = screen.getByLabelText('Web address', {
    includeHiddenElements: true,
  });
  expect(isHiddenFromAccessibility(field)).toBe(true);
});

test('Back closes a dialog after the sheet beneath it has rendered again', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openDiscardDialog();
  const field = screen.getByLabelText('Web address', {
    includeHiddenElements: true,
  });
  await changeDevice(() => field.props.onChangeText('example.com'));
  const [, latestListener] = addListener.mock.calls.at(-1);
  await changeDevice(latestListener);
  expect(screen.queryByText('Discard changes?')).toBeNull();
});

test('screen readers announce the title of a sheet', async () => {
  await openLayoutMenu();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Home',
  );
});

test('screen readers announce a notice', async () => {
  await openLayoutMenu();
  await pressControl(/^Duplicate/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Created “Home copy”',
  );
});
