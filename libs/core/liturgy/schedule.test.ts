import { parseLocalDate } from '../date/localDate';
import { getLiturgicalDay } from './liturgicalDay';

describe('movable feasts', () => {
  it.each([
    ['general', 'epiphany_of_the_lord', '2025-01-06'],
    ['united-states', 'epiphany_of_the_lord', '2026-01-04'],
    ['england', 'epiphany_of_the_lord', '2024-01-07'],
    ['england', 'epiphany_of_the_lord', '2025-01-05'],
    ['england', 'epiphany_of_the_lord', '2026-01-06'],
    ['general', 'baptism_of_the_lord', '2024-01-07'],
    ['canada', 'baptism_of_the_lord', '2024-01-08'],
    ['united-states', 'ascension_of_the_lord', '2026-05-17'],
    ['united-states-ascension-thursday', 'ascension_of_the_lord', '2026-05-14'],
    ['general', 'most_holy_body_and_blood_of_christ', '2026-06-04'],
    ['ireland', 'most_holy_body_and_blood_of_christ', '2026-06-07'],
    ['england', 'all_saints', '2025-11-02'],
    ['england', 'all_saints', '2027-10-31'],
    ['general', 'holy_family_of_jesus_mary_and_joseph', '2025-12-28'],
    ['general', 'holy_family_of_jesus_mary_and_joseph', '2022-12-30'],
  ])('in %s puts %s on %s', (region, expected, date) => {
    expect(getLiturgicalDay(parseLocalDate(date), region).celebration?.id).toBe(
      expected,
    );
  });

  it.each(['2023-01-23', '2024-01-22'])(
    'puts the US day of prayer, which skips Sunday, on %s',
    date => {
      expect(
        getLiturgicalDay(parseLocalDate(date), 'united-states'),
      ).toMatchObject({
        celebration: { title: 'Day of Prayer for Unborn Children' },
        rank: 'weekday',
      });
    },
  );

  it.each([
    ['united-states', '2026-11-26'],
    ['canada', '2026-10-12'],
  ])('in %s puts Thanksgiving Day on %s', (region, date) => {
    expect(
      getLiturgicalDay(parseLocalDate(date), region).optionalMemorials,
    ).toMatchObject([{ title: 'Thanksgiving Day' }]);
  });
});

describe('national feasts', () => {
  it.each([
    ['united-states', 'weekday'],
    ['england', 'feast'],
    ['ireland', 'solemnity'],
  ])('in %s gives March 17 the rank %s', (region, expected) => {
    expect(getLiturgicalDay(parseLocalDate('2026-03-17'), region).rank).toBe(
      expected,
    );
  });

  it.each([
    [
      'general',
      '2026-10-19',
      ['The North American Martyrs', 'Saint Paul of the Cross'],
    ],
    ['canada', '2026-10-19', ['Saint Paul of the Cross']],
  ])(
    'in %s lists on %s only the general entries that no national entry replaces',
    (region, date, expected) => {
      const { optionalMemorials } = getLiturgicalDay(
        parseLocalDate(date),
        region,
      );

      expect(optionalMemorials.map(memorial => memorial.title)).toEqual(
        expected,
      );
    },
  );
});

describe('firstYear and lastYear', () => {
  it.each([
    ['2020-07-29', 'Saint Martha'],
    ['2021-07-29', 'Saints Martha, Mary and Lazarus'],
  ])('titles %s "%s"', (date, expected) => {
    expect(
      getLiturgicalDay(parseLocalDate(date), 'general').celebration?.title,
    ).toBe(expected);
  });
});
