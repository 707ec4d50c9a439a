import {
  runPendingTasks,
  startWithRecords,
} from '../../dev/testing/startStores';
import { createFailure } from '../utils/result';

jest.useFakeTimers();

let app;

beforeEach(async () => {
  app = await startWithRecords([]);
});

test('a failed result is shown with its reason', () => {
  app.notices.reportResult(createFailure('Enter a name.'));
  expect(app.notices.getState().notice.message).toBe('Enter a name.');
});

test('dismissing a replaced notice keeps the newer one', () => {
  app.notices.showNotice('First');
  const { id } = app.notices.getState().notice;
  app.notices.showNotice('Second');
  app.notices.dismissNotice(id);
  expect(app.notices.getState().notice.message).toBe('Second');
});

test('a saved edit is reported with its value', async () => {
  const onSaved = jest.fn();
  app.notices.reportSaved(app.layouts.createLayout('Desk'), onSaved);
  await runPendingTasks();
  expect(onSaved).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Desk' }),
  );
});

test.each(['failingWrites', 'slowWrites'])(
  'an edit is not reported as saved while storageMode is %s',
  async storageMode => {
    const onSaved = jest.fn();
    app.device.setState({ storageMode });
    app.notices.reportSaved(app.layouts.createLayout('Desk'), onSaved);
    await jest.runOnlyPendingTimersAsync();
    expect(onSaved).not.toHaveBeenCalled();
  },
);
