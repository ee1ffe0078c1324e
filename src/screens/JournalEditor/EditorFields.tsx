import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import {
  AppText,
  SCALE_LIMITED_TEXT_PROPS,
} from '../../../libs/components/AppText';
import { Card } from '../../../libs/components/Card';
import { Divider } from '../../../libs/components/Divider';
import {
  createStylesHook,
  useTheme,
} from '../../../libs/providers/ThemeProvider';
import { MAX_FONT_SCALE } from '../../../libs/styles/typography';
import type { DraftForm } from '../shared/drafts/useDraft';

/**
 * The body takes the height that the keyboard leaves and scrolls itself, outside any ScrollView,
 * so the native text view keeps the caret visible on both platforms.
 */
export function EditorFields({ form }: { form: DraftForm }): ReactNode {
  const { t } = useTranslation('journal');
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const bodyRef = useRef<TextInput>(null);
  const { kind, title, body } = form.draft;
  // Starts the caret after a prefill or a resumed draft. From the first focus the selection is uncontrolled.
  const [initialSelection, setInitialSelection] = useState(
    form.hasEntry ? undefined : { start: body.length, end: body.length },
  );
  const inputProps: TextInputProps = {
    multiline: true,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    autoComplete: 'off',
    placeholderTextColor: colors.mutedText,
    cursorColor: colors.accent,
    keyboardAppearance: colorScheme,
  };

  return (
    <Card style={styles.card}>
      {kind === 'long' ? (
        <TextInput
          {...inputProps}
          {...SCALE_LIMITED_TEXT_PROPS}
          aria-label={t('editor.titleLabel')}
          placeholder={t('editor.titlePlaceholder')}
          value={title}
          submitBehavior="submit"
          returnKeyType="next"
          onChangeText={text => form.editText({ title: text })}
          onSubmitEditing={() => bodyRef.current?.focus()}
          style={[styles.input, styles.title]}
        />
      ) : (
        <AppText
          aria-hidden
          variant="overline"
          color="accent"
          isScaleLimited
          style={styles.lineLabel}
        >
          {t('editor.bodyLabel.line')}
        </AppText>
      )}
      <Divider />
      <TextInput
        {...inputProps}
        ref={bodyRef}
        aria-label={t(`editor.bodyLabel.${kind}`)}
        placeholder={t(`editor.bodyPlaceholder.${kind}`)}
        value={body}
        autoFocus={!form.hasEntry}
        selection={initialSelection}
        submitBehavior={kind === 'long' ? 'newline' : 'blurAndSubmit'}
        onFocus={() => setInitialSelection(undefined)}
        onChangeText={text => form.editText({ body: text })}
        style={[styles.input, styles.body]}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, typography, isCompact }) => ({
  card: { flex: 1, gap: 0, paddingVertical: 4 },
  input: {
    paddingHorizontal: 0,
    paddingTop: 12,
    paddingBottom: 12,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
  },
  // A longer title scrolls, so that the body keeps its room above the keyboard.
  title: { ...typography.serifHeading, maxHeight: isCompact ? 78 : 105 },
  lineLabel: { paddingVertical: 14 },
  body: {
    ...typography.prose,
    flex: 1,
    fontSize: 18,
    lineHeight: 28,
    textAlignVertical: 'top',
  },
}));
