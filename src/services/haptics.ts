import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../types/services';

export const haptics: Haptics = {
  playImpact: () => trigger('impactMedium'),
  playSelection: () => trigger('selection'),
  playSuccess: () => trigger('notificationSuccess'),
};
