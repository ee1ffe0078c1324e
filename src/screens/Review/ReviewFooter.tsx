import { type ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../libs/components/AppText';
import { SubmitButton } from '../../../libs/components/SubmitButton';
import { useAnnouncement } from '../../../libs/components/useAnnouncement';
import { validateActiveCount } from '../../../libs/core/rule/ruleValidation';
import { listResultingRule, type ReviewValues } from './reviewValues';

interface ReviewFooterProps {
  control: Control<ReviewValues>;
  onSave: () => Promise<unknown>;
}

/** The running count and Save. A count outside the limit disables Save and states the limit. */
export function ReviewFooter({
  control,
  onSave,
}: ReviewFooterProps): ReactNode {
  const { t } = useTranslation('review');
  const activeCount = useWatch({
    control,
    compute: (values: ReviewValues) => listResultingRule(values).length,
  });
  const rejectionReason = validateActiveCount(activeCount);
  const isBlocked = rejectionReason !== undefined;
  const message = t(`count.${rejectionReason ?? 'valid'}`, { activeCount });

  useAnnouncement(isBlocked ? message : undefined);

  return (
    <>
      <AppText
        variant={isBlocked ? 'captionStrong' : 'caption'}
        color={isBlocked ? 'text' : 'mutedText'}
        isScaleLimited
        style={styles.message}
      >
        {message}
      </AppText>
      <SubmitButton label={t('save')} disabled={isBlocked} onSubmit={onSave} />
    </>
  );
}

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
});
