import { useEffect } from 'react';

const PRELOAD_DELAY_MS = 400;

/** The layouts list needs none of these, and the first tap on it needs most. */
function preloadModules(): void {
  require('react-native-reanimated');
  require('uuid');
  require('../components/ui/overlays/BottomSheet');
  require('../screens/layoutEditor/LayoutEditor');
  require('../screens/layoutEditor/EditorBoard');
  require('../screens/layoutEditor/EditorCell');
}

/** Loads modules after the first frames, so that they delay neither the start nor the first tap. */
export function usePreloadedModules(): void {
  useEffect(() => {
    const timer = setTimeout(preloadModules, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
