import type { SuggestedCommitment } from '../../common/content';
import type { LifeStage } from '../../common/models';
import { SUGGESTED_COMMITMENTS } from '../../content/suggestions';
import { findByText } from './commitmentText';

export function listSuggestions(lifeStage: LifeStage): SuggestedCommitment[] {
  return SUGGESTED_COMMITMENTS.filter(suggestion =>
    suggestion.stages.includes(lifeStage),
  );
}

/** True when `text` is a suggestion for other life stages only. */
export function isSuggestionHidden(
  text: string,
  lifeStage: LifeStage,
): boolean {
  const suggestion = findByText(SUGGESTED_COMMITMENTS, text);
  return suggestion !== undefined && !suggestion.stages.includes(lifeStage);
}
