import { useStore } from 'zustand';
import type { WidgetSize } from '../types/geometry';
import { useServices } from './useServices';
import { useStores } from './useStores';

/** Returns the size at which the layout was last shown in the editor. */
export function useEditorSize(layoutId: string): WidgetSize {
  const { editorSizes } = useStores();
  const { isTablet } = useServices().deviceInfo;
  const size = useStore(editorSizes, () => editorSizes.getSize(layoutId));
  // A device backup can bring a tablet's storage to a phone.
  return size === 'extraLarge' && !isTablet ? 'large' : size;
}
