import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_ACTIVE_COMMITMENT_COUNT } from '../../../libs/common/limits';
import type { CommitmentInput } from '../../../libs/common/models';
import { AppText } from '../../../libs/components/AppText';
import { Card } from '../../../libs/components/Card';
import { Icon } from '../../../libs/components/Icon';
import { Section } from '../../../libs/components/Section';
import { SubmitButton } from '../../../libs/components/SubmitButton';
import { findByText } from '../../../libs/core/rule/commitmentText';
import { listSuggestions } from '../../../libs/core/rule/suggestions';
import { getSuggestionSubtitle } from '../../../libs/localization/suggestionLabels';
import { useTheme } from '../../../libs/providers/ThemeProvider';
import { useToast } from '../../../libs/providers/ToastProvider';
import { useSave } from '../../../libs/providers/useSave';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectLifeStage } from '../../../libs/redux/profile';
import {
  saveNewCommitment,
  selectActiveCommitments,
} from '../../../libs/redux/rule';
import { StorageNotices } from '../shared/StorageNotices';
import { useLimitToast } from '../shared/useLimitToast';

/** Offers the suggested commitment of `guideId`. Renders nothing when the life stage has none. */
export function SuggestionCard({ guideId }: { guideId: string }): ReactNode {
  const { t } = useTranslation('guides');
  const { colors } = useTheme();
  const { showToast } = useToast();
  const showLimitToast = useLimitToast();
  const navigation = useNavigation();
  const save = useSave();
  const lifeStage = useAppSelector(selectLifeStage);
  const activeCommitments = useAppSelector(selectActiveCommitments);
  const suggestion = listSuggestions(lifeStage).find(
    candidate => candidate.guideId === guideId,
  );

  function openRuleTab(): void {
    navigation.navigate('Tabs', { screen: 'Rule' }, { pop: true });
  }

  async function addToRule(input: CommitmentInput): Promise<void> {
    if (activeCommitments.length >= MAX_ACTIVE_COMMITMENT_COUNT) {
      showLimitToast('tooManyCommitments', {
        label: t('suggestion.openRule'),
        onPress: openRuleTab,
      });
    } else if (await save(saveNewCommitment(input))) {
      showToast({ message: t('suggestion.added') });
    }
  }

  if (!suggestion) {
    return null;
  }
  // The stored commitment may have another frequency than the suggestion.
  const commitment = findByText(activeCommitments, suggestion.text);
  return (
    <>
      {/* The notices sit here because nothing may precede the steps of a safety guide. */}
      <StorageNotices />
      <Section title={t('suggestion.title')}>
        <Card>
          <View style={styles.row}>
            <View style={styles.texts}>
              <AppText variant="action">{suggestion.text}</AppText>
              <AppText variant="caption" color="mutedText">
                {getSuggestionSubtitle(commitment ?? suggestion, lifeStage)}
              </AppText>
            </View>
            {commitment && (
              <View style={styles.status}>
                <Icon name="check-circle" color={colors.accent} size={20} />
                <AppText variant="label" color="accent">
                  {t('suggestion.inRule')}
                </AppText>
              </View>
            )}
          </View>
          {!commitment && (
            <SubmitButton
              label={t('suggestion.add')}
              icon="plus"
              variant="tinted"
              onSubmit={() => addToRule(suggestion)}
            />
          )}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  texts: { flexShrink: 1, gap: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
