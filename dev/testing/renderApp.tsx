import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { createFakeServices } from '../fakes/createFakeServices';
import { DEVICE_MODELS } from '../fakes/deviceState';
import { createFakeDevice } from '../fakes/fakeDevice';
import { TEST_TIMESTAMP } from './testTime';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const TEST_VIEWS = {
  LinearGradient: props => <View {...props} testID="gradient" />,
  DatePicker: ({ isoDate, onChange, accessibilityLabel }) => (
    <TextInput
      aria-label={accessibilityLabel}
      value={isoDate}
      onChangeText={onChange}
    />
  ),
};

const measuredBoards = new WeakSet();

/** Runs pending promises and timers for `durationMs`, and gives each new dotted board a size. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (const board of screen.queryAllByTestId('dot-board', {
    includeHiddenElements: true,
  })) {
    if (!measuredBoards.has(board)) {
      measuredBoards.add(board);
      await act(async () =>
        board.props.onLayout({
          nativeEvent: { layout: { ...FRAME, height: 500 } },
        }),
      );
    }
  }
}

/** Starts the real app on a fake device. `overrideServices` may wrap the fakes to observe them. */
export async function renderApp(
  deviceState = {},
  { initialUrl = null, overrideServices = () => ({}) } = {},
) {
  jest.useFakeTimers();
  const device = createFakeDevice({
    fixedTimestamp: TEST_TIMESTAMP,
    ...deviceState,
  });
  const { width, height } = DEVICE_MODELS[device.getState().model];
  const frame = { ...FRAME, width, height };
  const services = createFakeServices(device, TEST_VIEWS, initialUrl);
  render(
    <SafeAreaProvider initialMetrics={{ frame, insets: INSETS }}>
      <App services={{ ...services, ...overrideServices(services) }} />
    </SafeAreaProvider>,
  );
  await advanceTime();
  await advanceTime();
  return device;
}

/** Ends the process, then starts the app on a device with the same state and `changes`. */
export function restartApp(device, changes = {}) {
  screen.unmount();
  return renderApp({ ...device.getState(), ...changes });
}

/** Returns the last match, which belongs to the topmost screen, sheet or dialog. */
export function getControl(name, role = 'button') {
  return screen.getAllByRole(role, { name }).at(-1);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(getControl(name, role));
  await advanceTime();
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function changeDevice(applyChange) {
  await act(async () => applyChange());
  await advanceTime();
}

export function openLayout(name) {
  return pressControl(new RegExp(`^${name}, \\d+ item`));
}

export async function chooseLayoutAction(layoutName, actionName) {
  await pressControl(`Actions for ${layoutName}`);
  await pressControl(actionName);
}

export function getTile(name) {
  return getControl(new RegExp(`^${name}, item \\d+`));
}

export async function pressTile(name) {
  await pressControl(new RegExp(`^${name}, item \\d+`));
}

export async function runTileAction(name, actionName) {
  fireEvent(getTile(name), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}

/** Returns the stored layout records in list order, as the next start would find them. */
export function getStoredRecords(device) {
  const { storageEntries } = device.getState();
  const { layoutIds } = JSON.parse(
    storageEntries.layoutOrder ?? '{"layoutIds":[]}',
  );
  return layoutIds.map(layoutId =>
    JSON.parse(storageEntries[`layout:${layoutId}`]),
  );
}

export function getStoredNames(device) {
  return getStoredRecords(device).map(record => record.layout.name);
}

export function getStoredItems(device, layoutName) {
  return getStoredRecords(device).find(
    record => record.layout.name === layoutName,
  ).items;
}
