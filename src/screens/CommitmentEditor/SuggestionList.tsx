import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommitmentInput } from '../../../libs/common/models';
import { Card } from '../../../libs/components/Card';
import { CheckRow } from '../../../libs/components/CheckRow';
import { RowList } from '../../../libs/components/RowList';
import { Section } from '../../../libs/components/Section';
import {
  findByText,
  getComparisonKey,
} from '../../../libs/core/rule/commitmentText';
import { listSuggestions } from '../../../libs/core/rule/suggestions';
import { getSuggestionSubtitle } from '../../../libs/localization/suggestionLabels';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectLifeStage } from '../../../libs/redux/profile';

interface SuggestionListProps {
  rule: CommitmentInput[];
  /** The current value of the form. */
  input: CommitmentInput;
  onSelect: (input: CommitmentInput) => void;
}

/**
 * The suggestions for the user's life stage that are not in `rule`.
 * Typed text narrows them to those that contain it, so a selection never discards that text.
 */
export function SuggestionList({
  rule,
  input,
  onSelect,
}: SuggestionListProps): ReactNode {
  const { t } = useTranslation('rule');
  const lifeStage = useAppSelector(selectLifeStage);
  const suggestions = listSuggestions(lifeStage).filter(
    ({ text }) => !findByText(rule, text),
  );
  const selection = findByText(suggestions, input.text);
  const query = selection ? '' : getComparisonKey(input.text);
  const matches = suggestions.filter(({ text }) =>
    getComparisonKey(text).includes(query),
  );

  if (matches.length === 0) {
    return null;
  }
  return (
    <Section title={t('editor.suggestionsTitle')}>
      <Card isPadded={false}>
        <RowList role="radiogroup" aria-label={t('editor.suggestionsTitle')}>
          {matches.map(suggestion => {
            const isSelected = suggestion === selection;
            const { text } = suggestion;
            const { frequency } = isSelected ? input : suggestion;
            return (
              <CheckRow
                key={text}
                role="radio"
                title={text}
                subtitle={getSuggestionSubtitle(
                  { ...suggestion, frequency },
                  lifeStage,
                )}
                isChecked={isSelected}
                onPress={() => onSelect({ text, frequency })}
              />
            );
          })}
        </RowList>
      </Card>
    </Section>
  );
}
