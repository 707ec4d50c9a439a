import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { HighlightPressable } from '../ui/HighlightPressable';
import { TapGuard } from './TapGuard';

const FIRST_TOUCH = { pageX: 100, pageY: 500, timestamp: 1000 };

function renderControls() {
  jest.useFakeTimers();
  const onPress = jest.fn();
  render(
    <TapGuard>
      <HighlightPressable aria-label="Save" onPress={() => onPress('Save')} />
      <HighlightPressable
        aria-label="More"
        isRepeatable
        onPress={() => onPress('More')}
      />
    </TapGuard>,
  );
  return onPress;
}

/** Follows the responder system: the control is pressed unless an ancestor captures the touch. */
function tapControl(label, touchChanges = {}) {
  const isCaptured = screen
    .getByTestId('tap-guard')
    .props.onStartShouldSetResponderCapture({
      nativeEvent: { ...FIRST_TOUCH, ...touchChanges },
    });
  if (!isCaptured) {
    fireEvent.press(screen.getByLabelText(label));
  }
}

test.each([
  ['the same control', 'Save', { timestamp: 1060 }],
  ['a repeatable control', 'More', { timestamp: 1300, pageX: 120 }],
])('the second tap of a double tap does not reach %s', (_, label, touch) => {
  const onPress = renderControls();
  tapControl('Save');
  tapControl(label, touch);
  expect(onPress.mock.calls).toEqual([['Save']]);
});

test('a second tap is recognized by its timestamp, however late it is handled', () => {
  const onPress = renderControls();
  tapControl('Save');
  act(() => jest.advanceTimersByTime(2000));
  tapControl('Save', { timestamp: 1200 });
  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['one row below', { timestamp: 1060, pageY: 552 }],
  ['400 ms later', { timestamp: 1400 }],
])('a tap %s is accepted', (_, touch) => {
  const onPress = renderControls();
  tapControl('Save');
  tapControl('Save', touch);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a repeatable control accepts both taps', () => {
  const onPress = renderControls();
  tapControl('More');
  tapControl('More', { timestamp: 1060 });
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('an accessibility click directly after a tap is accepted', () => {
  const onPress = renderControls();
  tapControl('Save');
  fireEvent.press(screen.getByLabelText('More'));
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('an overlay covers the position of the tap', () => {
  renderControls();
  tapControl('Save');
  expect(screen.getByTestId('tap-guard-overlay')).toHaveStyle({
    left: 100,
    top: 500,
  });
});

test('the overlay is removed after the timeout', () => {
  renderControls();
  tapControl('Save');
  act(() => jest.advanceTimersByTime(400));
  expect(screen.queryByTestId('tap-guard-overlay')).toBeNull();
});
