import type { Feast, RegionRules } from '../../common/calendarData';
import type { CalendarRegion } from '../../common/liturgy';
import fixedFeasts from './fixedFeasts.json';
import movableFeasts from './movableFeasts.json';
import nationalFeasts from './nationalFeasts.json';
import regions from './regions.json';

// JSON imports widen string literals. index.test.ts validates the asserted types.
export const NATIONAL_FEASTS = nationalFeasts as readonly Feast[];

export const FEASTS = [
  ...movableFeasts,
  ...fixedFeasts,
  ...nationalFeasts,
] as readonly Feast[];

export const REGION_RULES = regions as Record<CalendarRegion, RegionRules>;
