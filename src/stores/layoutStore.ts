import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { itemSchema } from '../domain/items/item';
import {
  layoutSchema,
  type Layout,
  type LayoutRecord,
  type LayoutSettings,
} from '../domain/layouts/layout';
import {
  createCopyName,
  normalizeLayoutName,
} from '../domain/layouts/layoutName';
import {
  copyLayoutRecord,
  createLayoutRecord,
} from '../domain/layouts/layoutRecord';
import {
  findRecord,
  getLayoutNames,
  insertRecord,
} from '../domain/layouts/library';
import type { Result } from '../types/result';
import type { Clock } from '../types/services';
import { createFailure, createSuccess } from '../utils/result';
import type { EntitlementStore } from './entitlementStore';
import { getIsoTimestamp } from './isoTimestamp';
import { loadRecords, saveRecords } from './libraryPersistence';
import type { RecordStorage } from './recordStorage';

const LAYOUT_NOT_FOUND = createFailure('This layout no longer exists.');
const INVALID_EDIT = createFailure('This change can’t be saved.');

/** An invalid value would make the whole record unreadable at the next start. */
function isValidEdit(edited: LayoutRecord, previous: LayoutRecord): boolean {
  const previousItems = new Set(previous.items);
  return (
    v.is(layoutSchema, edited.layout) &&
    edited.items.every(
      item => previousItems.has(item) || v.is(itemSchema, item),
    )
  );
}

interface LayoutState {
  records: readonly LayoutRecord[];
  /** The copy that the layouts list has yet to scroll to and highlight. */
  highlightedLayoutId: string | null;
}

export interface LayoutStore extends StoreApi<LayoutState> {
  loadLayouts(): Promise<void>;
  /** Every edit passes through here: the trial guard first, then the change, then the save. */
  editRecords(
    edit: (records: readonly LayoutRecord[]) => Result<readonly LayoutRecord[]>,
  ): Result<unknown>;
  editRecord(
    layoutId: string,
    edit: (record: LayoutRecord) => Result<LayoutRecord>,
  ): Result<unknown>;
  createLayout(nameInput: string): Result<Layout>;
  duplicateLayout(layoutId: string): Result<Layout>;
  renameLayout(layoutId: string, nameInput: string): Result<unknown>;
  deleteLayout(layoutId: string): Result<unknown>;
  updateSettings(
    layoutId: string,
    settings: Partial<LayoutSettings>,
  ): Result<unknown>;
  clearHighlight(): void;
}

export function createLayoutStore(
  clock: Clock,
  recordStorage: RecordStorage,
  entitlement: EntitlementStore,
): LayoutStore {
  const store = createStore<LayoutState>(() => ({
    records: [],
    highlightedLayoutId: null,
  }));
  const getRecords = (): readonly LayoutRecord[] => store.getState().records;

  const editRecords: LayoutStore['editRecords'] = edit => {
    if (!entitlement.requireEditAccess()) {
      return createFailure('Unlock Pegboard to make changes.');
    }
    const result = edit(getRecords());
    if (result.ok) {
      saveRecords(recordStorage, result.value, getRecords());
      store.setState({ records: result.value });
    }
    return result;
  };

  const editRecord: LayoutStore['editRecord'] = (layoutId, edit) =>
    editRecords(records => {
      const record = findRecord(records, layoutId);
      if (!record) {
        return LAYOUT_NOT_FOUND;
      }
      const result = edit(record);
      if (!result.ok) {
        return result;
      }
      if (!isValidEdit(result.value, record)) {
        return INVALID_EDIT;
      }
      const { layout, items } = result.value;
      const editedRecord = {
        layout: { ...layout, updatedAt: getIsoTimestamp(clock) },
        items,
      };
      return createSuccess(
        records.map(current => (current === record ? editedRecord : current)),
      );
    });

  function updateLayout(
    layoutId: string,
    fields: Partial<Layout>,
  ): Result<unknown> {
    return editRecord(layoutId, ({ layout, items }) =>
      createSuccess({ layout: { ...layout, ...fields }, items }),
    );
  }

  function addRecord(record: LayoutRecord, index: number): Result<Layout> {
    const result = editRecords(records => insertRecord(records, record, index));
    return result.ok ? createSuccess(record.layout) : result;
  }

  return {
    ...store,
    editRecords,
    editRecord,
    updateSettings: updateLayout,
    clearHighlight: () => store.setState({ highlightedLayoutId: null }),

    async loadLayouts() {
      store.setState({ records: await loadRecords(recordStorage) });
    },

    createLayout(nameInput) {
      const name = normalizeLayoutName(nameInput, getLayoutNames(getRecords()));
      return name.ok
        ? addRecord(
            createLayoutRecord(name.value, getIsoTimestamp(clock)),
            getRecords().length,
          )
        : name;
    },

    duplicateLayout(layoutId) {
      const records = getRecords();
      const source = findRecord(records, layoutId);
      if (!source) {
        return LAYOUT_NOT_FOUND;
      }
      const name = createCopyName(source.layout.name, getLayoutNames(records));
      const copy = copyLayoutRecord(source, name, getIsoTimestamp(clock));
      const result = addRecord(copy, records.indexOf(source) + 1);
      if (result.ok) {
        store.setState({ highlightedLayoutId: copy.layout.id });
      }
      return result;
    },

    renameLayout(layoutId, nameInput) {
      const otherRecords = getRecords().filter(
        record => record.layout.id !== layoutId,
      );
      const name = normalizeLayoutName(nameInput, getLayoutNames(otherRecords));
      return name.ok ? updateLayout(layoutId, { name: name.value }) : name;
    },

    deleteLayout: layoutId =>
      editRecords(records =>
        createSuccess(records.filter(record => record.layout.id !== layoutId)),
      ),
  };
}
