import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '../providers/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Exceeds the minimum target size and fits "Today" at the limited font scale. */
const WIDE_CELL_MIN_WIDTH = 50;

/** Wraps seven days onto two lines on a phone. */
const LARGE_TEXT_CELL_MIN_WIDTH = 70;

interface PeriodCellProps {
  label: string;
  screenReaderLabel: string;
  isKept: boolean;
  isCurrent: boolean;
  /** Makes the cell an outlined checkbox. */
  onToggle?: () => void;
}

function CellLabel({
  label,
  isKept,
}: {
  label: string;
  isKept?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <AppText
      variant="smallLabel"
      color={isKept ? 'accent' : 'mutedText'}
      isScaleLimited
      style={styles.label}
    >
      {label}
    </AppText>
  );
}

export function PeriodCell({
  label,
  screenReaderLabel,
  isKept,
  isCurrent,
  onToggle,
}: PeriodCellProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const style = [
    styles.cell,
    isKept ? styles.kept : styles.unchecked,
    (isCurrent || onToggle) && styles.wide,
  ];
  const uncheckedIcon = onToggle ? 'circle-outline' : 'circle-small';
  const content = (
    <>
      <CellLabel label={label} isKept={isKept} />
      <Icon
        name={isKept ? 'check' : uncheckedIcon}
        color={isKept ? colors.accent : colors.mutedText}
        size={16}
      />
    </>
  );

  if (!onToggle) {
    return (
      <View accessible role="img" aria-label={screenReaderLabel} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={screenReaderLabel}
      aria-checked={isKept}
      onPress={onToggle}
      style={[style, styles.editable]}
    >
      {content}
    </Touchable>
  );
}

/** Reserves the position of a period that has not begun. */
export function UpcomingPeriodCell({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.cell, styles.upcoming]}>
      <CellLabel label={label} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: isLargeText ? LARGE_TEXT_CELL_MIN_WIDTH : 0,
    minHeight: 48,
    paddingVertical: 5,
    borderRadius: 12,
  },
  kept: { backgroundColor: colors.accentTint },
  unchecked: { backgroundColor: colors.inputBackground },
  wide: isLargeText ? {} : { minWidth: WIDE_CELL_MIN_WIDTH },
  editable: { borderWidth: 1.5, borderColor: colors.accent },
  upcoming: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.divider,
  },
  label: { textAlign: 'center' },
}));
