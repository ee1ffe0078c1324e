import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../../libs/common/services';

export const haptics: Haptics = {
  triggerLightImpact: () => trigger('impactLight'),
};
