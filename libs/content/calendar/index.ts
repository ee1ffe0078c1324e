import type { Feast, FixedFeast, RegionRules } from '../../common/calendarData';
import type { CalendarRegion } from '../../common/liturgy';
import fixedSolemnities from './fixedSolemnities.json';
import april from './months/april.json';
import august from './months/august.json';
import december from './months/december.json';
import february from './months/february.json';
import january from './months/january.json';
import july from './months/july.json';
import june from './months/june.json';
import march from './months/march.json';
import may from './months/may.json';
import november from './months/november.json';
import october from './months/october.json';
import september from './months/september.json';
import movableFeasts from './movableFeasts.json';
import regions from './regions.json';

// JSON imports widen string literals. calendar.test.ts validates the asserted types.

export const MOVABLE_FEASTS = movableFeasts as readonly Feast[];

/** General entries come before national ones, which is the order in which they are transferred. */
export const FIXED_SOLEMNITIES = fixedSolemnities as readonly FixedFeast[];

/** Every other entry with a fixed date. Index 0 is January. */
export const FEASTS_BY_MONTH = [
  january,
  february,
  march,
  april,
  may,
  june,
  july,
  august,
  september,
  october,
  november,
  december,
] as readonly (readonly FixedFeast[])[];

export const REGION_RULES = regions as Record<CalendarRegion, RegionRules>;
