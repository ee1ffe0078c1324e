import type { Guide, GuideSection } from '../../common/guides';

const WORDS_PER_MINUTE = 200;

/** Lists the reading text of `section`, which excludes prayer attributions. */
export function listSectionTexts(section: GuideSection): string[] {
  const { heading, body, steps = [], items = [], prayers = [] } = section;
  return [
    heading,
    ...(body ? [body] : []),
    ...steps,
    ...items,
    ...prayers.flatMap(prayer => [prayer.title, prayer.text]),
  ];
}

/** Rounds up to whole minutes. Sources are not counted. */
export function getReadingMinutes(guide: Pick<Guide, 'sections'>): number {
  const wordCount = guide.sections
    .flatMap(listSectionTexts)
    .join(' ')
    .split(' ').length;
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}
