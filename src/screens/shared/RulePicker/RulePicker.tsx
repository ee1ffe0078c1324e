import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ACTIVE_COMMITMENT_COUNT } from '../../../../libs/common/limits';
import type {
  CommitmentInput,
  LifeStage,
} from '../../../../libs/common/models';
import { ListCard } from '../../../../libs/components/ListCard';
import { PageHeading } from '../../../../libs/components/PageHeading';
import { findByText } from '../../../../libs/core/rule/commitmentText';
import { listSuggestions } from '../../../../libs/core/rule/suggestions';
import { getSuggestionSubtitle } from '../../../../libs/localization/suggestionLabels';
import { useToast } from '../../../../libs/providers/ToastProvider';
import { CustomCommitmentButton } from './CustomCommitmentButton';
import { RuleOption } from './RuleOption';

interface RulePickerProps {
  lifeStage: LifeStage;
  rule: CommitmentInput[];
  onChange: (rule: CommitmentInput[]) => void;
}

/** Builds a whole rule from suggestions and custom text. A row keeps its position when it is checked. */
export function RulePicker({
  lifeStage,
  rule,
  onChange,
}: RulePickerProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const suggestions = listSuggestions(lifeStage);
  const [customOptions, setCustomOptions] = useState(() =>
    rule.filter(input => !findByText(suggestions, input.text)),
  );
  const options = [...customOptions, ...suggestions];
  const isFull = rule.length >= MAX_ACTIVE_COMMITMENT_COUNT;

  function showLimitToast(): void {
    showToast({ message: t('ruleBuilder.limitReached') });
  }

  function handleToggle({ text, frequency }: CommitmentInput): void {
    const selection = findByText(rule, text);
    if (selection) {
      onChange(rule.filter(input => input !== selection));
    } else if (isFull) {
      showLimitToast();
    } else {
      onChange([...rule, { text, frequency }]);
    }
  }

  function handleCustomAdd(input: CommitmentInput): void {
    if (!findByText(options, input.text)) {
      setCustomOptions([input, ...customOptions]);
    }
    onChange([...rule, input]);
  }

  return (
    <>
      <PageHeading
        title={t('ruleBuilder.title')}
        subtitle={t('ruleBuilder.subtitle')}
      />
      <CustomCommitmentButton
        rule={rule}
        isRuleFull={isFull}
        onAdd={handleCustomAdd}
        onLimitReached={showLimitToast}
      />
      <ListCard>
        {options.map(option => {
          const selection = findByText(rule, option.text);
          return (
            <RuleOption
              key={option.text}
              text={option.text}
              subtitle={getSuggestionSubtitle(option, lifeStage)}
              selectedFrequency={selection?.frequency}
              onToggle={() => handleToggle(option)}
              onFrequencyChange={frequency =>
                onChange(
                  rule.map(input =>
                    input === selection ? { ...input, frequency } : input,
                  ),
                )
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}
