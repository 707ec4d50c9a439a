import type { LayoutRecord } from '../../src/domain/layouts/layout';
import type { WidgetSnapshot } from '../../src/domain/widgets/snapshotFormat';
import { loadStores, type Stores } from '../../src/stores/loadStores';
import { startSynchronization } from '../../src/stores/startSynchronization';
import type { Result } from '../../src/types/result';
import type { Services } from '../../src/types/services';
import { createFakeServices } from '../fakes/createFakeServices';
import type { DeviceState } from '../fakes/deviceState';
import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { createLayoutEntries, createTrialEntry } from '../sampleData';
import { TEST_TIMESTAMP } from './testTime';

/** One run of the app without its screens. Tests that use it need Jest's fake timers. */
export interface RunningApp extends Stores {
  device: FakeDevice;
  /** A test can replace a method of a service to delay it or make it fail. */
  services: Services;
  stopSynchronization(): void;
}

/** Returns a device on the first day of the trial, whose storage holds `records`. */
function createDeviceWithRecords(
  records: readonly LayoutRecord[],
  state: Partial<DeviceState> = {},
): FakeDevice {
  return createFakeDevice({
    fixedTimestamp: TEST_TIMESTAMP,
    ...state,
    storageEntries: {
      ...createLayoutEntries(records),
      ...createTrialEntry(TEST_TIMESTAMP, 0),
      ...state.storageEntries,
    },
  });
}

/** Runs every promise callback, and every timer that is due within `durationMs`. */
export async function runPendingTasks(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

export async function startStores(device: FakeDevice): Promise<RunningApp> {
  const services = createFakeServices(device);
  const stores = await loadStores(services);
  const stopSynchronization = startSynchronization(services, stores);
  await runPendingTasks();
  return { ...stores, device, services, stopSynchronization };
}

export function startWithRecords(
  records: readonly LayoutRecord[],
  state: Partial<DeviceState> = {},
): Promise<RunningApp> {
  return startStores(createDeviceWithRecords(records, state));
}

/** Lets the queued writes finish, then starts a new run on the same device. */
export async function restartStores(app: RunningApp): Promise<RunningApp> {
  await runPendingTasks();
  app.stopSynchronization();
  return startStores(app.device);
}

export async function enterForeground(app: RunningApp): Promise<void> {
  app.device.events.foreground.emit();
  await runPendingTasks();
}

export function getRecords(app: Stores): readonly LayoutRecord[] {
  return app.layouts.getState().records;
}

export function getNames(app: Stores): string[] {
  return getRecords(app).map(record => record.layout.name);
}

export function getPublishedSnapshot(app: RunningApp): WidgetSnapshot {
  return JSON.parse(app.device.getState().widgetSnapshotJson ?? 'null');
}

export function getValue<T>(result: Result<T>): T {
  if (!result.ok) {
    throw new Error(`expected a success, received reason "${result.reason}"`);
  }
  return result.value;
}
