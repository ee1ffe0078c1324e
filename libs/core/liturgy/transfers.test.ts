import { parseLocalDate } from '../date/localDate';
import { getLiturgicalDay } from './liturgicalDay';

describe('an outranked solemnity', () => {
  it.each([
    [
      'a Sunday of Advent',
      '2024-12-09',
      'general',
      'The Immaculate Conception',
    ],
    ['a Sunday of Lent', '2023-03-20', 'general', 'Saint Joseph'],
    ['Holy Thursday', '2027-04-05', 'general', 'The Annunciation'],
    ['Palm Sunday', '2029-04-09', 'general', 'The Annunciation'],
    ['Easter Sunday', '2035-04-02', 'general', 'The Annunciation'],
    ['Holy Week', '2035-03-17', 'general', 'Saint Joseph'],
    ['Palm Sunday', '2062-03-18', 'general', 'Saint Joseph'],
    ['Holy Week, past Saint Patrick,', '2035-03-16', 'ireland', 'Saint Joseph'],
    ['the Easter octave', '2025-04-28', 'england', 'Saint George'],
    [
      'the Easter octave, past Saint Mark,',
      '2022-04-26',
      'england',
      'Saint George',
    ],
    ['Pentecost', '2026-05-25', 'australia', 'Our Lady, Help of Christians'],
    [
      'the Sacred Heart',
      '2022-06-23',
      'general',
      'The Nativity of Saint John the Baptist',
    ],
    [
      'Corpus Christi',
      '2038-06-25',
      'general',
      'The Nativity of Saint John the Baptist',
    ],
    ['the Sacred Heart', '2057-06-30', 'general', 'Saints Peter and Paul'],
    ['All Saints on Sunday', '2025-11-03', 'england', 'All Souls'],
  ])('moves from %s to %s in %s: %s', (_origin, date, region, title) => {
    expect(getLiturgicalDay(parseLocalDate(date), region)).toMatchObject({
      celebration: { title },
      rank: 'solemnity',
      optionalMemorials: [],
    });
  });

  it('leaves its date to the higher solemnity', () => {
    expect(
      getLiturgicalDay(parseLocalDate('2022-06-24'), 'general'),
    ).toMatchObject({
      celebration: { id: 'most_sacred_heart_of_jesus' },
      color: 'white',
    });
  });

  it('does not move to the same date as another outranked solemnity', () => {
    const titles = ['2160-03-14', '2160-03-15'].map(
      date =>
        getLiturgicalDay(parseLocalDate(date), 'australia').celebration?.title,
    );

    expect(titles).toEqual(['Saint Patrick', 'Saint Joseph']);
  });
});
