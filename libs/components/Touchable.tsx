import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useTapFilter } from '../providers/DoubleTapProvider';
import { useServices } from '../providers/ServicesProvider';
import { MIN_TARGET_SIZE } from '../styles/layout';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a minimum target size, a pressed state, and a light haptic on toggles. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { haptics } = useServices();
  const acceptTap = useTapFilter();

  function handlePress(event: GestureResponderEvent): void {
    if (!acceptTap(event)) {
      return;
    }
    if (role === 'checkbox' || role === 'radio') {
      haptics.triggerLightImpact();
    }
    onPress?.(event);
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
});
