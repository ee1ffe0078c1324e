import type { SuggestedCommitment } from '../../common/content';
import suggestedCommitments from './suggestedCommitments.json';

export const SUGGESTED_COMMITMENTS =
  suggestedCommitments as SuggestedCommitment[];
