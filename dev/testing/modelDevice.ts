import { getBackupRecords } from '../../src/domain/backup/backupSchema';
import { parseBackupSnapshot } from '../../src/domain/backup/backupSnapshot';
import { getLayoutContentKey } from '../../src/domain/layouts/contentKey';
import type { LayoutRecord } from '../../src/domain/layouts/layout';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeDevice } from '../fakes/fakeDevice';
import {
  endProcess,
  getRecords,
  loadDeletedRecords,
  startStores,
  type RunningApp,
} from './startStores';

/** A state that the app has been in, with what the model knows about it. */
interface Checkpoint {
  stateJson: string;
  /** The content of every layout that the library has held, less what an undone Replace brought. */
  seenContents: ReadonlySet<string>;
  /** The library and the seen contents before the latest Replace. */
  beforeReplace: {
    records: readonly LayoutRecord[];
    seenContents: ReadonlySet<string>;
  } | null;
}

function serializeState(app: RunningApp): string {
  return JSON.stringify([
    getRecords(app).map(({ layout }) => [
      layout.id,
      layout.name,
      layout.itemIds,
      layout.updatedAt,
    ]),
    getRecords(app).map(getLayoutContentKey),
    app.recentlyDeleted.getState().entries.map(entry => entry.id),
    app.restore.getState().replaceUndo,
  ]);
}

/** Returns no records for a missing or damaged file. */
export function parseCloudRecords(cloudFile: string | null): LayoutRecord[] {
  const parseResult = parseBackupSnapshot(cloudFile ?? '');
  return parseResult.ok ? getBackupRecords(parseResult.value) : [];
}

/** One device of the model test: the app, and an independent record of what it must not lose. */
export class ModelDevice {
  app!: RunningApp;
  /** From the last state that was reported as saved to the current one. A restart must find one of them. */
  private checkpoints: Checkpoint[] = [];
  /** Contents that the user allowed a backup to overwrite. */
  readonly approvedContents = new Set<string>();
  /** Contents that a backup overwrote although this device had neither seen nor approved them. */
  readonly lostContents: string[] = [];

  constructor(readonly device: FakeDevice) {}

  get checkpoint(): Checkpoint {
    return this.checkpoints.at(-1)!;
  }

  async startApp(): Promise<void> {
    await this.startProcess();
    this.checkpoints = [
      { stateJson: '', seenContents: new Set(), beforeReplace: null },
    ];
    this.addCheckpoint();
    this.checkpoints = [this.checkpoint];
  }

  /** Call after each change, with what that change means for the model. */
  addCheckpoint(changes: Partial<Checkpoint> = {}): void {
    const { seenContents, beforeReplace } = { ...this.checkpoint, ...changes };
    const checkpoint = {
      stateJson: serializeState(this.app),
      seenContents: new Set([
        ...seenContents,
        ...getRecords(this.app).map(getLayoutContentKey),
      ]),
      beforeReplace,
    };
    this.checkpoints.push(checkpoint);
    this.app.recordStorage.flushWrites().then(isSaved => {
      if (isSaved) {
        this.checkpoints.splice(0, this.checkpoints.indexOf(checkpoint));
      }
    });
  }

  /** Ends the process wherever it is, and expects the next start to find a state that is no older than the last saved one. */
  async restartApp(): Promise<void> {
    endProcess(this.app);
    const { checkpoints } = this;
    await this.startProcess();
    const stateJson = serializeState(this.app);
    expect(checkpoints.map(checkpoint => checkpoint.stateJson)).toContain(
      stateJson,
    );
    expect(this.app.recordStorage.getState().unreadableKeys).toEqual([]);
    this.checkpoints = checkpoints
      .filter(checkpoint => checkpoint.stateJson === stateJson)
      .slice(-1);
  }

  private async startProcess(): Promise<void> {
    const services = createFakeServices(this.device);
    const { write } = services.backupStore;
    services.backupStore.write = snapshotJson => {
      this.checkCloudWrite(snapshotJson);
      return write(snapshotJson);
    };
    this.app = await startStores(this.device, services);
    // An entry whose removal was interrupted is listed until it is read.
    await loadDeletedRecords(this.app);
  }

  private checkCloudWrite(snapshotJson: string): void {
    const getContents = (cloudFile: string | null): string[] =>
      parseCloudRecords(cloudFile).map(getLayoutContentKey);
    const allowedContents = new Set([
      ...getContents(snapshotJson),
      ...this.checkpoint.seenContents,
      ...this.approvedContents,
    ]);
    this.lostContents.push(
      ...getContents(this.device.getState().cloudFile).filter(
        content => !allowedContents.has(content),
      ),
    );
  }
}
