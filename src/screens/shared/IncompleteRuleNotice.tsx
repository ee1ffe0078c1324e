import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../libs/components/Notice';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectIsRuleIncomplete } from '../../../libs/redux/rule';

/** Leads to the rule builder when corrupt data left fewer than three commitments. Otherwise renders nothing. */
export function IncompleteRuleNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useAppSelector(selectIsRuleIncomplete)) {
    return null;
  }
  return (
    <Notice
      icon="format-list-checks"
      title={t('incompleteRule.title')}
      message={t('incompleteRule.message')}
      action={{
        label: t('incompleteRule.action'),
        onPress: () => navigation.navigate('RuleBuilder'),
      }}
    />
  );
}
