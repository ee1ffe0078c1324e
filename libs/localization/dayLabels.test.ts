import {
  CALENDAR_REGIONS,
  LITURGICAL_COLORS,
  SEASONS,
} from '../common/liturgy';
import { parseLocalDate } from '../core/date/localDate';
import { getLiturgicalDay } from '../core/liturgy/liturgicalDay';
import {
  getColorName,
  getDayPosition,
  getDayTitle,
  getOptionalMemorialsLabel,
  getRegionDescription,
  getRegionName,
  getSeasonName,
  listDayTags,
} from './dayLabels';

function getDay(date, region = 'united-states') {
  return getLiturgicalDay(parseLocalDate(date), region);
}

describe('getDayTitle', () => {
  it.each([
    ['2025-07-17', 'Feria'],
    ['2025-07-13', '15th Sunday in Ordinary Time'],
    ['2026-06-21', '12th Sunday in Ordinary Time'],
    ['2025-08-31', '22nd Sunday in Ordinary Time'],
    ['2025-12-14', '3rd Sunday of Advent'],
    ['2025-03-09', '1st Sunday of Lent'],
    ['2025-05-11', '4th Sunday of Easter'],
    ['2026-01-04', '2nd Sunday after Christmas'],
    ['2025-04-27', 'Divine Mercy Sunday'],
    ['2025-12-25', 'Christmas'],
    ['2025-10-04', 'Saint Francis of Assisi'],
  ])('titles %s "%s"', (date, expected) => {
    expect(getDayTitle(getDay(date, 'general'))).toBe(expected);
  });
});

describe('getDayPosition', () => {
  it.each([
    ['2025-07-17', 'Thursday of week 15'],
    ['2025-03-06', 'Thursday after Ash Wednesday'],
    ['2025-03-10', 'Monday of week 1'],
    ['2025-12-30', 'Tuesday in the Christmas octave'],
    ['2023-01-07', 'Saturday before Epiphany'],
    ['2022-01-03', 'Monday after Epiphany'],
    ['2025-07-13', null],
    ['2025-03-05', null],
  ])('for %s returns %p', (date, expected) => {
    expect(getDayPosition(getDay(date))).toBe(expected);
  });
});

describe('listDayTags', () => {
  it.each([
    ['2025-07-17', []],
    ['2025-07-13', ['Sunday Mass']],
    ['2025-07-11', ['Memorial', 'Friday penance']],
    ['2025-11-09', ['Feast', 'Sunday Mass']],
    ['2025-03-19', ['Solemnity']],
    ['2025-08-15', ['Solemnity', 'Holy day of obligation']],
    ['2025-04-20', ['Solemnity', 'Sunday Mass']],
    ['2025-04-25', ['Easter octave']],
    ['2026-11-02', []],
    ['2025-03-05', ['Fast and abstinence']],
    ['2025-03-14', ['Abstinence from meat']],
  ])('tags %s in the United States with %j', (date, expected) => {
    expect(listDayTags(getDay(date))).toEqual(expected);
  });

  it.each([
    ['2025-03-19', ['Solemnity', 'Holy day (varies by country)']],
    ['2025-03-14', ['No meat (varies by country)']],
    ['2025-12-25', ['Solemnity', 'Holy day of obligation']],
    ['2025-04-18', ['Fast and abstinence']],
  ])('tags %s in the general calendar with %j', (date, expected) => {
    expect(listDayTags(getDay(date, 'general'))).toEqual(expected);
  });
});

describe('getOptionalMemorialsLabel', () => {
  it.each([
    ['2026-01-19', null],
    ['2026-03-17', 'Optional: Saint Patrick'],
    ['2026-01-20', 'Optional: Saint Fabian, Saint Sebastian'],
  ])('for %s returns %p', (date, expected) => {
    expect(getOptionalMemorialsLabel(getDay(date))).toBe(expected);
  });
});

describe('names', () => {
  it('names every season', () => {
    expect(SEASONS.map(getSeasonName)).toEqual([
      'Advent',
      'Christmas',
      'Lent',
      'Triduum',
      'Easter',
      'Ordinary Time',
    ]);
  });

  it('names every color', () => {
    expect(LITURGICAL_COLORS.map(getColorName)).toEqual([
      'Green',
      'Violet',
      'Red',
      'White',
      'Rose',
    ]);
  });

  it('names every region', () => {
    expect(CALENDAR_REGIONS.map(getRegionName)).toEqual([
      'General calendar',
      'United States',
      'United States, Ascension Thursday',
      'England',
      'Ireland',
      'Canada',
      'Australia',
    ]);
  });

  it('lists the provinces that keep Ascension Thursday', () => {
    expect(getRegionDescription('united-states-ascension-thursday')).toBe(
      'Provinces of Boston, Hartford, New York, Omaha and Philadelphia.',
    );
  });
});
