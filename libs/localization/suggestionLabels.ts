import type { SuggestedCommitment } from '../common/content';
import type { LifeStage } from '../common/models';
import { i18n } from './i18n';

export function getSuggestionSubtitle(
  suggestion: Pick<SuggestedCommitment, 'frequency' | 'requiresMarriage'>,
  lifeStage: LifeStage,
): string {
  const frequency = i18n.t(`frequency.${suggestion.frequency}`);
  return suggestion.requiresMarriage && lifeStage === 'father'
    ? i18n.t('commitmentForm.ifMarried', { frequency })
    : frequency;
}
