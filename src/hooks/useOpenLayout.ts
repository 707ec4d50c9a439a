import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { AppNavigation } from '../types/navigation';
import { useStores } from './useStores';

export function useOpenLayout(): (layoutId: string) => void {
  const navigation = useNavigation<AppNavigation>();
  const { entitlement, notices } = useStores();
  return useCallback(
    layoutId => {
      if (entitlement.requireEditAccess()) {
        notices.dismissNotice();
        navigation.navigate('LayoutEditor', { layoutId }, { pop: true });
      }
    },
    [entitlement, navigation, notices],
  );
}
