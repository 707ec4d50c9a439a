import { useMemo } from 'react';
import { getLayoutPreset } from '../../domain/icons/presets';
import { findRecord } from '../../domain/layouts/library';
import { useStores } from '../../hooks/useStores';

/** The edits that the toolbar of a phone and the side panel of a tablet offer. */
export interface EditorTools {
  undoEdit(): void;
  applyUniformStyle(): void;
  setLabelsShown(showLabels: boolean): void;
}

export function useEditorTools(layoutId: string): EditorTools {
  const { layouts, items, notices } = useStores();
  return useMemo(
    () => ({
      undoEdit() {
        notices.dismissNotice();
        notices.reportResult(layouts.undoEdit(layoutId));
      },

      applyUniformStyle() {
        const record = findRecord(layouts.getState().records, layoutId);
        if (!record?.items.length) {
          notices.showNotice('Add some items first');
          return;
        }
        const presetName = getLayoutPreset(record.layout).name;
        notices.reportSaved(items.applyUniformStyle(layoutId), hasChanged =>
          notices.showNotice(
            `All icons ${hasChanged ? 'now' : 'already'} use ${presetName}`,
            {
              label: 'Undo',
              onPress: () => items.undoUniformStyle(layoutId),
            },
          ),
        );
      },

      setLabelsShown(showLabels) {
        layouts.updateSettings(layoutId, { showLabels });
      },
    }),
    [items, layoutId, layouts, notices],
  );
}
