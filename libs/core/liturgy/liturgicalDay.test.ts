import { FEASTS } from '../../../test/feasts';
import { CALENDAR_REGIONS } from '../../common/liturgy';
import { DAILY_TEXTS } from '../../content/dailyTexts';
import { getDateParts, listDates, parseLocalDate } from '../date/localDate';
import { getDailyText } from './dailyText';
import { getLiturgicalDay } from './liturgicalDay';

describe('getLiturgicalDay', () => {
  it('composes every field of the day', () => {
    expect(
      getLiturgicalDay(parseLocalDate('2025-03-05'), 'united-states'),
    ).toEqual({
      date: '2025-03-05',
      region: 'united-states',
      season: 'lent',
      seasonColor: 'violet',
      weekOfSeason: 0,
      sundayCycle: 'C',
      celebration: { id: 'ash_wednesday', title: 'Ash Wednesday' },
      rank: 'weekday',
      color: 'violet',
      isHolyDayOfObligation: false,
      optionalMemorials: [],
      penanceType: 'fastAndAbstinence',
      textKey: 'lent-0-wednesday',
    });
  });
});

describe('every date of 2020-2100', () => {
  const dates = listDates(
    parseLocalDate('2020-01-01'),
    parseLocalDate('2100-12-31'),
  );
  const years = Array.from({ length: 81 }, (_, index) => 2020 + index);
  let days;

  beforeAll(() => {
    days = CALENDAR_REGIONS.flatMap(region =>
      dates.map(date => getLiturgicalDay(date, region)),
    );
  });

  it.each(CALENDAR_REGIONS)('has each solemnity once a year in %s', region => {
    const solemnityIds = FEASTS.filter(
      feast =>
        feast.rank === 'solemnity' &&
        (!feast.regions || feast.regions.includes(region)),
    ).map(feast => feast.id);
    const expected = years.flatMap(year =>
      solemnityIds.map(id => `${year} ${id}`),
    );

    const occurrences = days
      .filter(day => day.region === region && day.rank === 'solemnity')
      .map(day => `${getDateParts(day.date).year} ${day.celebration.id}`);

    expect(occurrences.sort()).toEqual(expected.sort());
  });

  it('has a daily text in every region, and leaves no daily text unused', () => {
    // getDailyText depends only on these two fields, so one day per pair covers every date.
    const distinctDays = new Map(
      days.map(day => [`${day.textKey} ${day.sundayCycle}`, day]),
    );

    const usedKeys = new Set(
      [...distinctDays.values()].map(day => getDailyText(day).key),
    );

    expect([...usedKeys].sort()).toEqual(
      DAILY_TEXTS.map(dailyText => dailyText.key).sort(),
    );
  });
});
