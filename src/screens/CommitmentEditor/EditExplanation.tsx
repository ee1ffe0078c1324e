import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Frequency } from '../../../libs/common/models';
import { HintText } from '../../../libs/components/HintText';
import { Notice } from '../../../libs/components/Notice';

interface EditExplanationProps {
  savedFrequency: Frequency;
  isFrequencyChanged: boolean;
}

/** States the effect of an edit on the commitment's record, before it is saved. */
export function EditExplanation({
  savedFrequency,
  isFrequencyChanged,
}: EditExplanationProps): ReactNode {
  const { t } = useTranslation('rule');
  if (!isFrequencyChanged) {
    return <HintText>{t('editor.editHint')}</HintText>;
  }
  return (
    <Notice
      icon="archive-outline"
      title={t('editor.newRecordTitle')}
      message={t(`editor.newRecordMessage.${savedFrequency}`)}
    />
  );
}
