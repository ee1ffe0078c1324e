import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import type { LocalDate } from '../../../libs/common/dateTypes';
import { AppText } from '../../../libs/components/AppText';
import { Card } from '../../../libs/components/Card';
import { FieldMessage } from '../../../libs/components/FieldMessage';
import { Icon } from '../../../libs/components/Icon';
import { SubmitButton } from '../../../libs/components/SubmitButton';
import { TextField } from '../../../libs/components/TextField';
import { getLineDraftId } from '../../../libs/core/journal/drafts';
import {
  createStylesHook,
  useTheme,
} from '../../../libs/providers/ThemeProvider';
import { useToday } from '../../../libs/providers/TodayProvider';
import { DiscardDraftButton } from '../shared/drafts/DiscardDraftButton';
import { useDraft } from '../shared/drafts/useDraft';

/** The line entry of `date`, which is today or yesterday. */
export function LineCard({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation(['journal', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const label = t(date === useToday() ? 'line.today' : 'line.yesterday');
  const form = useDraft({ id: getLineDraftId(date), kind: 'line', date });

  async function handleSubmit(): Promise<void> {
    if (await form.saveDraft()) {
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(t('saved'));
    }
  }

  return (
    <Card>
      <View style={styles.labelRow}>
        <AppText
          aria-hidden
          variant="overline"
          color="accent"
          style={styles.label}
        >
          {label}
        </AppText>
        {form.isDirty && (
          <DiscardDraftButton form={form} style={styles.discardButton} />
        )}
        {form.hasEntry && !form.isDirty && (
          <>
            <Icon name="check" color={colors.mutedText} size={15} />
            <AppText variant="tag" color="mutedText" isScaleLimited>
              {t('saved')}
            </AppText>
          </>
        )}
      </View>
      <View style={styles.inputRow}>
        <View style={styles.field}>
          <TextField
            label={label}
            isLabelHidden
            placeholder={t('line.placeholder')}
            value={form.draft.body}
            multiline
            scrollEnabled={false}
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            onChangeText={body => form.editText({ body })}
            onSubmitEditing={handleSubmit}
            style={styles.input}
          />
        </View>
        {form.isDirty && (
          <SubmitButton
            label={t('common:save')}
            size="small"
            disabled={!form.canSave}
            onSubmit={handleSubmit}
            style={styles.saveButton}
          />
        )}
      </View>
      <FieldMessage {...form.fieldMessageProps} />
    </Card>
  );
}

const useStyles = createStylesHook(({ typography, isLargeText }) => ({
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flex: 1 },
  // The 44 pt target extends into the padding, so the field does not move when the button appears.
  discardButton: { marginVertical: -14, paddingHorizontal: 4 },
  inputRow: isLargeText
    ? { gap: 8 }
    : { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  field: isLargeText ? {} : { flex: 1 },
  input: {
    fontFamily: typography.prose.fontFamily,
    fontSize: typography.prose.fontSize,
  },
  saveButton: { marginBottom: 2 },
}));
