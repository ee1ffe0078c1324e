import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  MAX_ACTIVE_COMMITMENT_COUNT,
  MIN_ACTIVE_COMMITMENT_COUNT,
} from '../../../../libs/common/limits';
import { AppText } from '../../../../libs/components/AppText';
import { useAnnouncement } from '../../../../libs/components/useAnnouncement';

export function RuleCountStatus({
  chosenCount,
}: {
  chosenCount: number;
}): ReactNode {
  const { t } = useTranslation();

  function getMessage(): string {
    if (chosenCount === 0) {
      return t('ruleBuilder.noneChosen');
    }
    if (chosenCount < MIN_ACTIVE_COMMITMENT_COUNT) {
      return t('ruleBuilder.tooFew', {
        chosenCount,
        count: MIN_ACTIVE_COMMITMENT_COUNT - chosenCount,
      });
    }
    return t(
      chosenCount < MAX_ACTIVE_COMMITMENT_COUNT
        ? 'ruleBuilder.enough'
        : 'ruleBuilder.full',
      { chosenCount },
    );
  }

  const message = getMessage();
  useAnnouncement(message);

  return (
    <AppText
      variant="caption"
      color="mutedText"
      isScaleLimited
      style={styles.status}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  status: { textAlign: 'center' },
});
