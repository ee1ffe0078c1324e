import { fakeNativeModules } from '../../test/native/fakeNativeModules';
import { haptics } from './haptics';

it('triggers a light impact that respects the system settings', () => {
  haptics.triggerLightImpact();

  expect(fakeNativeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith(
    'impactLight',
    { enableVibrateFallback: false, ignoreAndroidSystemSettings: false },
  );
});
