import { parseLocalDate } from '../date/localDate';
import { ROSARY_GUIDE_ID } from './guideIds';
import { getMysterySet, orderSectionsForDate } from './rosary';
import { findGuide } from './visibleGuides';

describe('getMysterySet', () => {
  it.each([
    ['Sunday', '2027-01-10', 'glorious'],
    ['Monday', '2027-01-11', 'joyful'],
    ['Tuesday', '2027-01-12', 'sorrowful'],
    ['Wednesday', '2027-01-13', 'glorious'],
    ['Thursday', '2027-01-14', 'luminous'],
    ['Friday', '2027-01-15', 'sorrowful'],
    ['Saturday', '2027-01-16', 'joyful'],
  ])('maps %s %s to %s', (_weekday, date, expectedSet) => {
    expect(getMysterySet(parseLocalDate(date))).toBe(expectedSet);
  });
});

describe('orderSectionsForDate', () => {
  const thursday = parseLocalDate('2027-01-14');

  it.each([
    ['2027-01-10', 'The Glorious Mysteries'],
    ['2027-01-11', 'The Joyful Mysteries'],
    ['2027-01-12', 'The Sorrowful Mysteries'],
    ['2027-01-14', 'The Luminous Mysteries'],
  ])('starts the Rosary guide on %s with %s', (date, expectedHeading) => {
    const { sections } = findGuide(ROSARY_GUIDE_ID, 'youngMan');
    expect(
      orderSectionsForDate(sections, parseLocalDate(date))[0].heading,
    ).toBe(expectedHeading);
  });

  it('preserves the order of the other sections', () => {
    const sections = [
      { heading: 'A' },
      { heading: 'B', mysterySet: 'joyful' },
      { heading: 'C', mysterySet: 'luminous' },
      { heading: 'D' },
    ];
    expect(
      orderSectionsForDate(sections, thursday).map(section => section.heading),
    ).toEqual(['C', 'A', 'B', 'D']);
  });

  it('does not reorder a guide without mysteries', () => {
    const { sections } = findGuide('examen', 'father');
    expect(orderSectionsForDate(sections, thursday)).toEqual(sections);
  });
});
