import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FREQUENCIES, type Frequency } from '../common/models';
import { SegmentedControl } from './SegmentedControl';

interface FrequencyControlProps {
  frequency: Frequency;
  onChange: (frequency: Frequency) => void;
}

export function FrequencyControl({
  frequency,
  onChange,
}: FrequencyControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('commitmentForm.frequencyLabel')}
      values={FREQUENCIES}
      selectedValue={frequency}
      getLabel={value => t(`frequency.${value}`)}
      onChange={onChange}
    />
  );
}
