import type { CalendarRegion } from '../common/liturgy';
import type { CommitmentInput, LifeStage } from '../common/models';
import { replaceRule } from '../core/rule/ruleChanges';
import { commitChanges } from './commitChanges';
import { selectSettings } from './settings';
import { selectAreCollectionsLoaded } from './storage';
import type { AppThunk, RootState } from './store';

export interface OnboardingInput {
  lifeStage: LifeStage;
  calendarRegion: CalendarRegion;
  rule: CommitmentInput[];
}

/** `unavailable` means that a profile may be stored although none was loaded, so onboarding must not start. */
export type ProfileStatus = 'present' | 'absent' | 'unavailable';

export function selectProfileStatus(state: RootState): ProfileStatus {
  if (state.data.profile) {
    return 'present';
  }
  return selectAreCollectionsLoaded(state, ['profile'])
    ? 'absent'
    : 'unavailable';
}

/** Without a profile, returns the stage that hides the most content. */
export function selectLifeStage(state: RootState): LifeStage {
  return state.data.profile?.lifeStage ?? 'youngMan';
}

export function saveOnboarding({
  lifeStage,
  calendarRegion,
  rule,
}: OnboardingInput): AppThunk {
  return commitChanges((state, context) => ({
    profile: {
      lifeStage,
      onboardedAt: context.timestamp,
      startDate: context.today,
      reviewWeekday: 0,
    },
    settings: { ...selectSettings(state), calendarRegion },
    commitments: replaceRule(state.data.commitments, rule, context),
  }));
}

export function saveLifeStage(lifeStage: LifeStage): AppThunk {
  return commitChanges(({ data }) =>
    data.profile ? { profile: { ...data.profile, lifeStage } } : {},
  );
}
