import type { ReactNode } from 'react';
import { createStylesHook, useTheme } from '../providers/ThemeProvider';
import { RADIUS } from '../styles/layout';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  onPress,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={colors.text} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
