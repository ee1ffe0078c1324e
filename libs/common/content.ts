import type { Season } from './liturgy';
import type { CommitmentInput, LifeStage } from './models';

export interface DailyText {
  /** A lectionary day, with an `-A`, `-B` or `-C` suffix where the text depends on the Sunday cycle. */
  key: string;
  /** The citation of the whole Mass Gospel. Absent where that Gospel is not known. */
  gospelRef?: string;
  scriptureRef: string;
  scriptureText: string;
  prayer: string;
}

export const ACTION_POOLS = [
  'celebration',
  'sunday',
  'friday',
  'commitment',
  'weekday',
] as const;
export type ActionPool = (typeof ACTION_POOLS)[number];

export interface Action {
  id: string;
  text: string;
  seasons: Season[];
  stages: LifeStage[];
  pool: ActionPool;
  /** Set only in the `celebration` pool. */
  celebrationId?: string;
  /** The guide that explains the action. */
  guideId?: string;
}

export interface SuggestedCommitment extends CommitmentInput {
  stages: LifeStage[];
  /** A father may be widowed or unmarried, so he sees it with "If you are married". */
  requiresMarriage?: boolean;
  /** The guide that offers this commitment under "Add to my rule". */
  guideId?: string;
}
