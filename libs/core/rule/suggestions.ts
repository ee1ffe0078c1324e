import type { SuggestedCommitment } from '../../common/content';
import type { LifeStage } from '../../common/models';
import { SUGGESTED_COMMITMENTS } from '../../content/suggestions';

export function listSuggestions(lifeStage: LifeStage): SuggestedCommitment[] {
  return SUGGESTED_COMMITMENTS.filter(suggestion =>
    suggestion.stages.includes(lifeStage),
  );
}
