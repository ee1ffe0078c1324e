import type { LocalDate } from '../../common/dateTypes';
import type { GuideSection, MysterySet } from '../../common/guides';
import { getWeekday } from '../date/localDate';

/** Rosarium Virginis Mariae 38. Index 0 is Sunday. */
const MYSTERY_SET_BY_WEEKDAY: readonly MysterySet[] = [
  'glorious',
  'joyful',
  'sorrowful',
  'glorious',
  'luminous',
  'sorrowful',
  'joyful',
];

export function getMysterySet(date: LocalDate): MysterySet {
  return MYSTERY_SET_BY_WEEKDAY[getWeekday(date)];
}

/** Moves the section with the mystery set of `date`, if any, to index 0. The others keep their order. */
export function orderSectionsForDate(
  sections: readonly GuideSection[],
  date: LocalDate,
): GuideSection[] {
  const mysterySet = getMysterySet(date);
  return [
    ...sections.filter(section => section.mysterySet === mysterySet),
    ...sections.filter(section => section.mysterySet !== mysterySet),
  ];
}
