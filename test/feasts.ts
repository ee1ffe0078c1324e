import {
  FEASTS_BY_MONTH,
  FIXED_SOLEMNITIES,
  MOVABLE_FEASTS,
} from '../libs/content/calendar';

export const FEASTS = MOVABLE_FEASTS.concat(
  FIXED_SOLEMNITIES,
  ...FEASTS_BY_MONTH,
);
