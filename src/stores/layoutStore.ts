import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { itemSchema } from '../domain/items/item';
import { areRecordsEqual } from '../domain/layouts/contentKey';
import {
  createDeletedLayout,
  prepareRestoredRecord,
} from '../domain/layouts/deletedLayout';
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
import type { EditorSizeStore } from './editorSizeStore';
import type { EntitlementStore } from './entitlementStore';
import { getIsoTimestamp } from './isoTimestamp';
import {
  getUnreadableLayoutIds,
  saveLibrary,
  type StoredLibrary,
} from './persistence/libraryPersistence';
import type { RecordStorage } from './persistence/recordStorage';
import type { RecentlyDeletedStore } from './recentlyDeletedStore';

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

interface LayoutState extends StoredLibrary {
  /** The added layout that the layouts list has yet to scroll to and highlight. */
  highlightedLayoutId: string | null;
}

export interface LayoutStore extends StoreApi<LayoutState> {
  /** Every edit passes through here: the trial guard first, then the change, then the save. */
  editRecords(
    edit: (records: readonly LayoutRecord[]) => Result<readonly LayoutRecord[]>,
  ): Result<unknown>;
  editRecord(
    layoutId: string,
    edit: (record: LayoutRecord) => Result<LayoutRecord>,
  ): Result<unknown>;
  /** Returns whether `record` is the result of an edit since the app started. */
  canUndoEdit(record: LayoutRecord): boolean;
  /** Reverts the layout's latest edit, whichever screen made it. */
  undoEdit(layoutId: string): Result<unknown>;
  createLayout(nameInput: string): Result<Layout>;
  duplicateLayout(layoutId: string): Result<Layout>;
  renameLayout(layoutId: string, nameInput: string): Result<unknown>;
  /** Moves the layout to Recently deleted. The value is the ID of its entry there. */
  deleteLayout(layoutId: string): Result<string>;
  /** Moves a loaded entry of Recently deleted back to its index, under its own ID if that is free. */
  restoreLayout(entryId: string): Result<Layout>;
  updateSettings(
    layoutId: string,
    settings: Partial<LayoutSettings>,
  ): Result<unknown>;
  clearHighlight(): void;
}

interface LayoutStoreDependencies {
  recordStorage: RecordStorage;
  entitlement: EntitlementStore;
  editorSizes: EditorSizeStore;
  recentlyDeleted: RecentlyDeletedStore;
}

export function createLayoutStore(
  clock: Clock,
  library: StoredLibrary,
  {
    recordStorage,
    entitlement,
    editorSizes,
    recentlyDeleted,
  }: LayoutStoreDependencies,
): LayoutStore {
  const store = createStore<LayoutState>(() => ({
    ...library,
    highlightedLayoutId: null,
  }));
  const getRecords = (): readonly LayoutRecord[] => store.getState().records;

  const editRecords: LayoutStore['editRecords'] = edit => {
    if (!entitlement.requireEditAccess()) {
      return createFailure('Unlock Pegboard to make changes.');
    }
    const result = edit(getRecords());
    if (result.ok && result.value !== getRecords()) {
      saveLibrary(recordStorage, result.value, getRecords());
      store.setState({
        records: result.value,
        isCleared: result.value.length === 0,
      });
    }
    return result;
  };

  /** The undo history: each edited layout maps to the record that it replaced. Recently deleted keeps the same `layout` object. */
  const previousRecords = new WeakMap<Layout, LayoutRecord>();

  /** Returns the library with `next` in place of its layout's record. An undo returns to `previous`. */
  function replaceRecord(
    next: LayoutRecord,
    previous: LayoutRecord | undefined,
  ): Result<readonly LayoutRecord[]> {
    const layout = { ...next.layout, updatedAt: getIsoTimestamp(clock) };
    const record = { ...next, layout };
    if (previous) {
      previousRecords.set(layout, previous);
    }
    return createSuccess(
      getRecords().map(current =>
        current.layout.id === layout.id ? record : current,
      ),
    );
  }

  const editRecord: LayoutStore['editRecord'] = (layoutId, edit) =>
    editRecords(records => {
      const record = findRecord(records, layoutId);
      if (!record) {
        return LAYOUT_NOT_FOUND;
      }
      const editResult = edit(record);
      if (!editResult.ok) {
        return editResult;
      }
      if (!isValidEdit(editResult.value, record)) {
        return INVALID_EDIT;
      }
      return areRecordsEqual(editResult.value, record)
        ? createSuccess(records)
        : replaceRecord(editResult.value, record);
    });

  function getOtherNames(layoutId: string): string[] {
    return getLayoutNames(
      getRecords().filter(record => record.layout.id !== layoutId),
    );
  }

  function undoEdit(layoutId: string): Result<unknown> {
    return editRecords(records => {
      const record = findRecord(records, layoutId);
      const previous = record && previousRecords.get(record.layout);
      if (!record || !previous) {
        return createFailure('There is nothing to undo.');
      }
      // Another layout can have taken the previous name since.
      const { name } = normalizeLayoutName(
        previous.layout.name,
        getOtherNames(layoutId),
      ).ok
        ? previous.layout
        : record.layout;
      return replaceRecord(
        { ...previous, layout: { ...previous.layout, name } },
        previousRecords.get(previous.layout),
      );
    });
  }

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
    if (!result.ok) {
      return result;
    }
    store.setState({ highlightedLayoutId: record.layout.id });
    return createSuccess(record.layout);
  }

  return {
    ...store,
    editRecords,
    editRecord,
    undoEdit,
    canUndoEdit: record => previousRecords.has(record.layout),
    updateSettings: updateLayout,
    clearHighlight: () => store.setState({ highlightedLayoutId: null }),

    createLayout(nameInput) {
      const nameResult = normalizeLayoutName(
        nameInput,
        getLayoutNames(getRecords()),
      );
      return nameResult.ok
        ? addRecord(
            createLayoutRecord(nameResult.value, getIsoTimestamp(clock)),
            getRecords().length,
          )
        : nameResult;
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
        editorSizes.setSize(copy.layout.id, editorSizes.getSize(layoutId));
      }
      return result;
    },

    renameLayout(layoutId, nameInput) {
      const nameResult = normalizeLayoutName(
        nameInput,
        getOtherNames(layoutId),
      );
      return nameResult.ok
        ? updateLayout(layoutId, { name: nameResult.value })
        : nameResult;
    },

    deleteLayout(layoutId) {
      const record = findRecord(getRecords(), layoutId);
      if (!record) {
        return LAYOUT_NOT_FOUND;
      }
      const content = createDeletedLayout(record, getRecords(), 'delete');
      const editResult = editRecords(records =>
        createSuccess(records.filter(current => current !== record)),
      );
      return editResult.ok
        ? createSuccess(recentlyDeleted.addEntry(content))
        : editResult;
    },

    restoreLayout(entryId) {
      const content = recentlyDeleted.getContent(entryId);
      if (!content) {
        return createFailure('This layout is no longer in Recently deleted.');
      }
      const record = prepareRestoredRecord(
        content,
        getRecords(),
        getUnreadableLayoutIds(recordStorage.getState()),
        getIsoTimestamp(clock),
      );
      const addResult = addRecord(record, content.index);
      if (addResult.ok) {
        recentlyDeleted.removeEntries([entryId]);
      }
      return addResult;
    },
  };
}
