import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { WIDGET_SIZES } from '../constants/widgetSizes';
import type { WidgetSize } from '../types/geometry';
import type { RecordStorage } from './persistence/recordStorage';

const EDITOR_SIZES_KEY = 'editorSizes';
const editorSizesSchema = v.object({
  sizeByLayoutId: v.record(v.string(), v.picklist(WIDGET_SIZES)),
});
const EDITOR_SIZES_FORMAT = {
  version: 1,
  schema: editorSizesSchema,
  isDisposable: true,
};

type EditorSizeState = v.InferOutput<typeof editorSizesSchema>;

/** The size at which each layout was last shown. Choosing one is not an edit, and no backup holds it. */
export interface EditorSizeStore extends StoreApi<EditorSizeState> {
  getSize(layoutId: string): WidgetSize;
  setSize(layoutId: string, size: WidgetSize): void;
}

/** Keeps only the sizes of `layoutIds`, so that those of deleted layouts do not accumulate. */
export function createEditorSizeStore(
  recordStorage: RecordStorage,
  layoutIds: readonly string[],
): EditorSizeStore {
  const record = recordStorage.readRecord(
    EDITOR_SIZES_KEY,
    EDITOR_SIZES_FORMAT,
  );
  const store = createStore<EditorSizeState>(() => ({
    sizeByLayoutId: Object.fromEntries(
      Object.entries(record?.sizeByLayoutId ?? {}).filter(([layoutId]) =>
        layoutIds.includes(layoutId),
      ),
    ),
  }));

  function getSize(layoutId: string): WidgetSize {
    const storedSize = store.getState().sizeByLayoutId[layoutId];
    return WIDGET_SIZES.find(size => size === storedSize) ?? 'medium';
  }

  return {
    ...store,
    getSize,

    setSize(layoutId, size) {
      if (size !== getSize(layoutId)) {
        store.setState(state => ({
          sizeByLayoutId: { ...state.sizeByLayoutId, [layoutId]: size },
        }));
        recordStorage.writeRecord(
          EDITOR_SIZES_KEY,
          EDITOR_SIZES_FORMAT,
          store.getState(),
        );
      }
    },
  };
}
