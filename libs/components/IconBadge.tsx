import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '../providers/ThemeProvider';
import type { Gradient } from '../styles/colors';
import { RADIUS } from '../styles/layout';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  /** Without it, the badge is tinted with the accent. */
  gradient?: Gradient;
}

/** Decorates a row. With large text it is omitted, so that long words keep the width they need. */
export function IconBadge({ icon, gradient }: IconBadgeProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  if (isLargeText) {
    return null;
  }
  return (
    <View style={styles.badge}>
      {gradient && <GradientFill gradient={gradient} />}
      <Icon name={icon} color={gradient?.foreground ?? colors.accent} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: colors.accentTint,
  },
}));
