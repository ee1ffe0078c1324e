import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { createStylesHook, useTheme } from '../providers/ThemeProvider';
import { MIN_TARGET_SIZE, RADIUS } from '../styles/layout';
import { MAX_FONT_SCALE } from '../styles/typography';
import { AppText } from './AppText';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

export interface TextFieldProps
  extends Omit<TextInputProps, 'maxLength'>, FieldMessageProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  counter,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="overline" color="mutedText">
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.mutedText}
        cursorColor={colors.accent}
        keyboardAppearance={colorScheme}
        autoComplete="off"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      <FieldMessage error={error} counter={counter} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, typography }) => ({
  field: { gap: 6 },
  input: {
    // No lineHeight: on iOS it shifts the text of a single-line input off center.
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 13,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1.5,
    borderRadius: RADIUS.input,
    borderColor: colors.inputBackground,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.inputBackground,
    color: colors.text,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
}));
