import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { LifeStage } from './models';

export const GUIDE_CATEGORIES = ['prayer', 'household'] as const;
export type GuideCategory = (typeof GUIDE_CATEGORIES)[number];

/** `required` and `recommended` refer to the Church; `advice` is the app's own. */
export const GUIDE_AUTHORITIES = ['required', 'recommended', 'advice'] as const;
export type GuideAuthority = (typeof GUIDE_AUTHORITIES)[number];

export const MYSTERY_SETS = [
  'joyful',
  'luminous',
  'sorrowful',
  'glorious',
] as const;
export type MysterySet = (typeof MYSTERY_SETS)[number];

/** Content without either field is visible in every life stage. */
export interface StageRestriction {
  stages?: LifeStage[];
  requiresChildren?: boolean;
}

export interface GuidePrayer {
  title: string;
  text: string;
  attribution: string;
}

/** The content fields are declared in display order. At least one of them is set. */
export interface GuideSection extends StageRestriction {
  heading: string;
  authority?: GuideAuthority;
  body?: string;
  /** A numbered list. */
  steps?: string[];
  /** An unnumbered list. */
  items?: string[];
  prayers?: GuidePrayer[];
  /** Set only on the four sections that list the mysteries of the Rosary. */
  mysterySet?: MysterySet;
}

export interface GuideSource extends StageRestriction {
  title: string;
  reference: string;
}

export interface Guide extends Required<StageRestriction> {
  id: string;
  title: string;
  summary: string;
  icon: MaterialDesignIconsIconName;
  category: GuideCategory;
  isSafety: boolean;
  sections: GuideSection[];
  sources: GuideSource[];
}
