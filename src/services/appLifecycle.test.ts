import { AppState, Linking } from 'react-native';
import { createAppLifecycle } from './appLifecycle';

const LINK = 'pegboard://paywall';
let lifecycle;

function emitUrl(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  listener({ url });
}

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
  lifecycle = createAppLifecycle();
});

test('the initial URL is the link of a cold start', async () => {
  Linking.getInitialURL.mockResolvedValue(LINK);
  expect(await lifecycle.getInitialUrl()).toBe(LINK);
});

test('a link that arrives during startup replaces the initial URL', async () => {
  Linking.getInitialURL.mockResolvedValue('pegboard://layouts');
  emitUrl(LINK);
  expect(await lifecycle.getInitialUrl()).toBe(LINK);
});

test('a link that arrives during startup is delivered once', async () => {
  emitUrl(LINK);
  await lifecycle.getInitialUrl();
  expect(await lifecycle.getInitialUrl()).toBeNull();
});

test('a later link goes only to the subscriber', async () => {
  const listener = jest.fn();
  lifecycle.subscribeToUrl(listener);
  emitUrl(LINK);
  expect(listener.mock.calls).toEqual([[LINK]]);
  expect(await lifecycle.getInitialUrl()).toBeNull();
});

test('unsubscribing a replaced listener keeps the current one', () => {
  const listener = jest.fn();
  const unsubscribeReplaced = lifecycle.subscribeToUrl(jest.fn());
  lifecycle.subscribeToUrl(listener);
  unsubscribeReplaced();
  emitUrl(LINK);
  expect(listener).toHaveBeenCalledWith(LINK);
});

test('only the active state counts as a foreground entry', () => {
  const listener = jest.fn();
  lifecycle.subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(state => emitState(state));
  expect(listener).toHaveBeenCalledTimes(1);
});

test('only the background state counts as a background entry', () => {
  const listener = jest.fn();
  lifecycle.subscribeToBackground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(state => emitState(state));
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the dismissal of a system sheet is no foreground entry', () => {
  const listener = jest.fn();
  lifecycle.subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'active'].forEach(state => emitState(state));
  expect(listener).not.toHaveBeenCalled();
});
