import type { Services } from '../types/services';
import {
  createCloudBackupStore,
  type CloudBackupStore,
} from './backup/cloudBackupStore';
import { createRestoreStore, type RestoreStore } from './backup/restoreStore';
import { createEditorSizeStore, type EditorSizeStore } from './editorSizeStore';
import {
  createEntitlementStore,
  type EntitlementStore,
} from './entitlementStore';
import { createItemStore, type ItemStore } from './itemStore';
import { createLayoutStore, type LayoutStore } from './layoutStore';
import { createNoticeStore, type NoticeStore } from './noticeStore';
import {
  createRecordStorage,
  type RecordStorage,
} from './persistence/recordStorage';
import { createPurchaseStore, type PurchaseStore } from './purchaseStore';
import { createWidgetStore, type WidgetStore } from './widgetStore';

export interface Stores {
  recordStorage: RecordStorage;
  entitlement: EntitlementStore;
  purchase: PurchaseStore;
  layouts: LayoutStore;
  items: ItemStore;
  editorSizes: EditorSizeStore;
  widgets: WidgetStore;
  backup: CloudBackupStore;
  restore: RestoreStore;
  notices: NoticeStore;
}

/** Resolves stores that hold everything in storage. Rejects, having written nothing, when a read fails. */
export async function loadStores(services: Services): Promise<Stores> {
  const { clock } = services;
  const recordStorage = createRecordStorage(services.storage);
  const entitlement = createEntitlementStore(clock, recordStorage);
  const editorSizes = createEditorSizeStore(recordStorage);
  const layouts = createLayoutStore(
    clock,
    recordStorage,
    entitlement,
    editorSizes,
  );
  const backup = createCloudBackupStore(services, recordStorage, layouts);

  await Promise.all([
    layouts.loadLayouts(),
    editorSizes.loadSizes(),
    backup.loadSettings(),
  ]);
  // Last, because it is the only step that can write.
  await entitlement.loadEntitlement();

  return {
    recordStorage,
    entitlement,
    layouts,
    editorSizes,
    backup,
    purchase: createPurchaseStore(services.billing, entitlement),
    items: createItemStore(layouts),
    widgets: createWidgetStore(services, recordStorage, layouts, entitlement),
    restore: createRestoreStore(clock, recordStorage, layouts, backup),
    notices: createNoticeStore(),
  };
}
