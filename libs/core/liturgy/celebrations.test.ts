import { parseLocalDate } from '../date/localDate';
import { getLiturgicalDay } from './liturgicalDay';

describe('precedence', () => {
  it.each([
    [
      'a feast of the Lord',
      'a Sunday in Ordinary Time',
      '2025-11-09',
      'dedication_of_the_lateran_basilica',
    ],
    [
      'a solemnity',
      'a Sunday in Ordinary Time',
      '2025-06-29',
      'peter_and_paul_apostles',
    ],
    [
      'All Souls',
      'a Sunday in Ordinary Time',
      '2025-11-02',
      'commemoration_of_all_the_faithful_departed',
    ],
    [
      'a feast of the Lord',
      'the feast of a saint',
      '2025-12-28',
      'holy_family_of_jesus_mary_and_joseph',
    ],
    ['Ash Wednesday', 'a feast', '2023-02-22', 'ash_wednesday'],
    [
      'a feast',
      'a weekday of Lent',
      '2024-02-22',
      'chair_of_saint_peter_the_apostle',
    ],
    [
      'a feast',
      'Mary, Mother of the Church',
      '2021-05-31',
      'visitation_of_mary',
    ],
    [
      'Mary, Mother of the Church',
      'another memorial',
      '2020-06-01',
      'mary_mother_of_the_church',
    ],
  ])('ranks %s above %s on %s', (_higher, _lower, date, expected) => {
    expect(
      getLiturgicalDay(parseLocalDate(date), 'general').celebration?.id,
    ).toBe(expected);
  });

  it('omits the feast of a saint on a Sunday', () => {
    expect(
      getLiturgicalDay(parseLocalDate('2026-10-18'), 'general'),
    ).toMatchObject({ celebration: null, rank: 'sunday' });
  });

  it('ranks Christ the Eternal High Priest above another feast of England', () => {
    expect(
      getLiturgicalDay(parseLocalDate('2021-05-27'), 'england').celebration
        ?.title,
    ).toBe('Christ the Eternal High Priest');
  });
});

describe('optional memorials', () => {
  it('leaves the weekday as the celebration', () => {
    expect(
      getLiturgicalDay(parseLocalDate('2026-01-20'), 'general'),
    ).toMatchObject({
      celebration: null,
      color: 'green',
      optionalMemorials: [
        { title: 'Saint Fabian' },
        { title: 'Saint Sebastian' },
      ],
    });
  });

  it('includes an obligatory memorial in Lent', () => {
    expect(
      getLiturgicalDay(parseLocalDate('2026-02-23'), 'general'),
    ).toMatchObject({
      celebration: null,
      color: 'violet',
      optionalMemorials: [{ title: 'Saint Polycarp' }],
    });
  });

  it('includes both the Immaculate Heart and a coinciding obligatory memorial', () => {
    expect(
      getLiturgicalDay(parseLocalDate('2026-06-13'), 'general'),
    ).toMatchObject({
      celebration: null,
      rank: 'weekday',
      color: 'green',
      optionalMemorials: [
        { id: 'immaculate_heart_of_mary' },
        { id: 'anthony_of_padua_priest' },
      ],
    });
  });

  it.each([
    ['a Sunday', '2025-07-13'],
    ['Monday of Holy Week', '2022-04-11'],
    ['an obligatory memorial', '2028-06-05'],
  ])('lists none on %s', (_name, date) => {
    expect(
      getLiturgicalDay(parseLocalDate(date), 'general').optionalMemorials,
    ).toEqual([]);
  });
});
