import { useEffect } from 'react';

const PRELOAD_DELAY_MS = 400;

/** The layouts list needs none of these, and the first tap on it needs most. */
function preloadModules(): void {
  require('react-native-reanimated');
  require('react-native-gesture-handler');
  require('uuid');
  require('../components/screen/NoticeSnackbar');
  require('../components/ui/overlays/BottomSheet');
  require('../screens/layoutEditor/LayoutEditor');
  require('../screens/layoutEditor/EditorBoard');
  require('../screens/layoutEditor/BoardCells');
  require('../screens/layoutEditor/BoardHint');
  require('../screens/layoutEditor/BoardSection');
  require('../screens/layoutEditor/EditorCell');
  require('../screens/layoutEditor/EditorToolbar');
  require('../screens/layoutEditor/GridControls');
  require('../screens/layoutEditor/useBoardScroll');
  require('../screens/layoutEditor/useGridDrag');
}

/** Loads modules after the first frames, so that they delay neither the start nor the first tap. */
export function usePreloadedModules(): void {
  useEffect(() => {
    const timer = setTimeout(preloadModules, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
