import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDate } from './dateTypes';
import type { EntryKind, EntryText, LifeStage } from './models';

export type OnboardingParamList = {
  Welcome: undefined;
  Restore: undefined;
  LifeStage: undefined;
  FirstRule: { lifeStage: LifeStage };
};

export type TabParamList = {
  Today: undefined;
  Rule: undefined;
  Guides: undefined;
  Journal: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  DataUnavailable: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Calendar: undefined;
  RuleBuilder: undefined;
  Review: undefined;
  CommitmentHistory: { commitmentId: string };
  /** Without `commitmentId`, it adds a commitment. */
  CommitmentEditor: { commitmentId?: string };
  GuideDetail: { guideId: string };
  JournalEditor: {
    draftId: string;
    kind: EntryKind;
    /** Omitted for a new entry, which takes the date of its first edit. */
    date?: LocalDate;
    prefill?: EntryText;
  };
  JournalSearch: undefined;
  Settings: undefined;
  Backup: undefined;
  Restore: undefined;
  About: undefined;
  Reset: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type OnboardingStepProps<Name extends keyof OnboardingParamList> =
  NativeStackScreenProps<OnboardingParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
