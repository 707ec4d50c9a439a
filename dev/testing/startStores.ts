import type { MergeOutcome } from '../../src/domain/backup/merge';
import type { Layout, LayoutRecord } from '../../src/domain/layouts/layout';
import type { WidgetSnapshot } from '../../src/domain/widgets/snapshotFormat';
import { loadStores, type Stores } from '../../src/stores/loadStores';
import { startSynchronization } from '../../src/stores/startSynchronization';
import type { Services } from '../../src/types/services';
import { createFakeServices } from '../fakes/createFakeServices';
import type { DeviceState } from '../fakes/deviceState';
import {
  createFakeDevice,
  waitForever,
  type FakeDevice,
} from '../fakes/fakeDevice';
import { createLayoutEntries, createTrialEntry } from '../sampleData';
import { getValue } from './resultValue';
import { TEST_TIMESTAMP } from './testTime';

/** One run of the app without its screens. Tests that use it need Jest's fake timers. */
export interface RunningApp extends Stores {
  device: FakeDevice;
  /** A test can replace a method of a service to delay it or make it fail. */
  services: Services;
  stopSynchronization(): void;
}

/** Returns a device on the first day of the trial, whose storage holds `records`. */
export function createDeviceWithRecords(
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

export async function startStores(
  device: FakeDevice,
  services = createFakeServices(device),
): Promise<RunningApp> {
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

/** Ends the run at once: no later call of it reaches storage, the cloud or the widgets. */
export function endProcess({
  services,
  stopSynchronization,
}: RunningApp): void {
  stopSynchronization();
  Object.assign(services.storage, {
    setMany: waitForever,
    removeMany: waitForever,
  });
  services.backupStore.write = waitForever;
  services.widgetHost.publishSnapshot = waitForever;
}

/** Lets the queued writes finish, then starts a new run on the same device. */
export async function restartStores(app: RunningApp): Promise<RunningApp> {
  await runPendingTasks();
  endProcess(app);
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

export function getPublishedNames(device: FakeDevice): string[] | undefined {
  return getLayoutNamesIn(device.getState().widgetSnapshotJson);
}

export function getCloudNames(device: FakeDevice): string[] | undefined {
  return getLayoutNamesIn(device.getState().cloudFile);
}

function getLayoutNamesIn(json: string | null): string[] | undefined {
  return JSON.parse(json ?? 'null')?.layouts.map(
    (layout: Layout) => layout.name,
  );
}

/** Reads every entry of Recently deleted, latest first. */
export async function loadDeletedRecords({
  recentlyDeleted,
}: Stores): Promise<LayoutRecord[]> {
  await recentlyDeleted.loadContents(
    recentlyDeleted.getState().entries.map(entry => entry.id),
  );
  return recentlyDeleted
    .getState()
    .entries.flatMap(({ content }) =>
      content ? { layout: content.layout, items: content.items } : [],
    );
}

export async function replaceWithCloudFile({ restore }: Stores): Promise<void> {
  getValue(restore.replaceWithBackup(getValue(await restore.readBackup())));
}

export async function mergeCloudFile({
  restore,
}: Stores): Promise<MergeOutcome> {
  return getValue(restore.mergeBackup(getValue(await restore.readBackup())));
}

/** Converts a storage fixture, which maps each key to its parsed value. */
export function serializeEntries(
  fixture: Record<string, object>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(fixture).map(([key, record]) => [
      key,
      JSON.stringify(record),
    ]),
  );
}

export { getValue };
