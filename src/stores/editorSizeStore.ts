import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { WIDGET_SIZES } from '../constants/widgetSizes';
import type { WidgetSize } from '../types/geometry';
import type { RecordStorage } from './persistence/recordStorage';

const EDITOR_SIZES_KEY = 'editorSizes';
const editorSizesSchema = v.object({
  sizeByLayoutId: v.record(v.string(), v.picklist(WIDGET_SIZES)),
});
const EDITOR_SIZES_FORMAT = { version: 1, schema: editorSizesSchema };

type EditorSizeState = v.InferOutput<typeof editorSizesSchema>;

/** The size at which each layout was last shown. Choosing one is not an edit, and no backup holds it. */
export interface EditorSizeStore extends StoreApi<EditorSizeState> {
  loadSizes(): Promise<void>;
  getSize(layoutId: string): WidgetSize;
  setSize(layoutId: string, size: WidgetSize): void;
}

export function createEditorSizeStore(
  recordStorage: RecordStorage,
): EditorSizeStore {
  const store = createStore<EditorSizeState>(() => ({ sizeByLayoutId: {} }));

  function getSize(layoutId: string): WidgetSize {
    const storedSize = store.getState().sizeByLayoutId[layoutId];
    return WIDGET_SIZES.find(size => size === storedSize) ?? 'medium';
  }

  return {
    ...store,
    getSize,

    async loadSizes() {
      const record = await recordStorage.readRecord(
        EDITOR_SIZES_KEY,
        EDITOR_SIZES_FORMAT,
      );
      store.setState(record ?? {});
    },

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
