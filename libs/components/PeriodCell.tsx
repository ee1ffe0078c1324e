import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '../providers/ThemeProvider';
import { applyOpacity } from '../styles/colors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Seven days fit one line in a window of 320 pt. */
const CELL_BASIS = 27;

/** Exceeds the minimum target size and fits "Today". */
const WIDE_CELL_BASIS = 45;

/** Wraps seven days onto two lines on a phone. */
const LARGE_TEXT_CELL_BASIS = 70;

interface PeriodCellProps {
  label: string;
  screenReaderLabel: string;
  isKept: boolean;
  isWide: boolean;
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
  isWide,
  onToggle,
}: PeriodCellProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const style = [
    styles.cell,
    isKept ? styles.kept : styles.unchecked,
    isWide && styles.wide,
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
    flexGrow: 1,
    flexBasis: isLargeText ? LARGE_TEXT_CELL_BASIS : CELL_BASIS,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    // Yoga, unlike CSS, adds the flex share on top of a minimum width.
    minWidth: 0,
    minHeight: 48,
    paddingVertical: 5,
    borderRadius: 12,
  },
  kept: { backgroundColor: colors.accentTint },
  unchecked: { backgroundColor: colors.inputBackground },
  wide: isLargeText ? {} : { flexBasis: WIDE_CELL_BASIS },
  editable: { borderWidth: 1.5, borderColor: colors.accent },
  upcoming: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.controlBorder, 0.45),
  },
  label: { textAlign: 'center' },
}));
