import { getLayoutIds } from '../domain/layouts/library';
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
import { loadLibrary } from './persistence/libraryPersistence';
import {
  loadRecordStorage,
  type RecordStorage,
} from './persistence/recordStorage';
import { createPurchaseStore, type PurchaseStore } from './purchaseStore';
import {
  createRecentlyDeletedStore,
  DELETED_LAYOUT_KEY_PREFIX,
  type RecentlyDeletedStore,
} from './recentlyDeletedStore';
import { createWidgetStore, type WidgetStore } from './widgetStore';

export interface Stores {
  recordStorage: RecordStorage;
  entitlement: EntitlementStore;
  purchase: PurchaseStore;
  layouts: LayoutStore;
  items: ItemStore;
  recentlyDeleted: RecentlyDeletedStore;
  editorSizes: EditorSizeStore;
  widgets: WidgetStore;
  backup: CloudBackupStore;
  restore: RestoreStore;
  notices: NoticeStore;
}

/** Resolves stores that hold everything in storage. Rejects, having written nothing, when a read fails. */
export async function loadStores(services: Services): Promise<Stores> {
  const { clock } = services;
  const recordStorage = await loadRecordStorage(
    services,
    DELETED_LAYOUT_KEY_PREFIX,
  );
  const library = loadLibrary(recordStorage);
  const entitlement = createEntitlementStore(clock, recordStorage);
  const editorSizes = createEditorSizeStore(
    recordStorage,
    getLayoutIds(library.records),
  );
  const recentlyDeleted = createRecentlyDeletedStore(services, recordStorage);
  const layouts = createLayoutStore(clock, library, {
    recordStorage,
    entitlement,
    editorSizes,
    recentlyDeleted,
  });
  const backup = createCloudBackupStore(services, recordStorage, layouts);

  return {
    recordStorage,
    entitlement,
    layouts,
    recentlyDeleted,
    editorSizes,
    backup,
    purchase: createPurchaseStore(services, entitlement),
    items: createItemStore(layouts),
    widgets: createWidgetStore(services, recordStorage, layouts, entitlement),
    restore: createRestoreStore(services, {
      recordStorage,
      layouts,
      recentlyDeleted,
      backup,
    }),
    notices: createNoticeStore(recordStorage),
  };
}
