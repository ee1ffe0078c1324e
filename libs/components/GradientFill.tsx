import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Gradient } from '../styles/colors';

/** Fills its parent with a diagonal gradient. A rounded parent needs `overflow: 'hidden'`. */
export function GradientFill({ gradient }: { gradient: Gradient }): ReactNode {
  const gradientId = useId();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: gradient.start }]}
    >
      {/* The view box stretches, so the fill follows the parent when its height changes. */}
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={gradient.start} />
            <Stop offset="1" stopColor={gradient.end} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
