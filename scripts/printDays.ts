// Prints composed days for proofreading, one JSON object per line.
import { parseArgs } from 'node:util';
import type { LocalDate } from '../libs/common/dateTypes';
import { CALENDAR_REGIONS, type CalendarRegion } from '../libs/common/liturgy';
import { LIFE_STAGES, type LifeStage } from '../libs/common/models';
import { getDailyAction } from '../libs/core/action/dailyAction';
import { isLocalDate, listDates } from '../libs/core/date/localDate';
import { getDailyText } from '../libs/core/liturgy/dailyText';
import { getLiturgicalDay } from '../libs/core/liturgy/liturgicalDay';
import { getDayTitle } from '../libs/localization/dayLabels';

const USAGE =
  'usage: npm run -s print-days -- --region REGION --life-stage STAGE --start-date YYYY-MM-DD --end-date YYYY-MM-DD';
const USAGE_EXIT_CODE = 2;

const SAMPLE_COMMITMENT_IDS = [
  'morning-offering',
  'phone-away-at-dinner',
  'confession',
];

interface Options {
  region: CalendarRegion;
  lifeStage: LifeStage;
  startDate: LocalDate;
  endDate: LocalDate;
}

function createOptionError(
  optionName: string,
  expected: string,
  value: string | undefined,
): Error {
  const received = value === undefined ? 'no value' : `"${value}"`;
  return new Error(`--${optionName} must be ${expected}, received ${received}`);
}

function parseChoice<Choice extends string>(
  optionName: string,
  value: string | undefined,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find(candidate => candidate === value);
  if (!choice) {
    throw createOptionError(optionName, `one of ${choices.join(', ')}`, value);
  }
  return choice;
}

function parseDate(optionName: string, value: string | undefined): LocalDate {
  if (!isLocalDate(value)) {
    throw createOptionError(
      optionName,
      'an existing date that matches YYYY-MM-DD',
      value,
    );
  }
  return value;
}

function parseOptions(): Options {
  const { values } = parseArgs({
    options: {
      region: { type: 'string' },
      'life-stage': { type: 'string' },
      'start-date': { type: 'string' },
      'end-date': { type: 'string' },
    },
  });
  const region = parseChoice('region', values.region, CALENDAR_REGIONS);
  const lifeStage = parseChoice(
    'life-stage',
    values['life-stage'],
    LIFE_STAGES,
  );
  const startDate = parseDate('start-date', values['start-date']);
  const endDate = parseDate('end-date', values['end-date']);
  if (endDate < startDate) {
    throw createOptionError(
      'end-date',
      `on or after --start-date ${startDate}`,
      endDate,
    );
  }
  return { region, lifeStage, startDate, endDate };
}

function parseOptionsOrExit(): Options {
  try {
    return parseOptions();
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exit(USAGE_EXIT_CODE);
  }
}

function formatDay(date: LocalDate, { region, lifeStage }: Options): string {
  const day = getLiturgicalDay(date, region);
  const { scriptureRef, scriptureText, prayer } = getDailyText(day);
  const { action } = getDailyAction({
    day,
    lifeStage,
    unkeptCommitmentIds: SAMPLE_COMMITMENT_IDS,
  });
  return JSON.stringify({
    date,
    season: day.season,
    weekOfSeason: day.weekOfSeason,
    celebrationId: day.celebration?.id ?? null,
    title: getDayTitle(day),
    rank: day.rank,
    color: day.color,
    isHolyDayOfObligation: day.isHolyDayOfObligation,
    optionalMemorialIds: day.optionalMemorials.map(memorial => memorial.id),
    penanceType: day.penanceType,
    scriptureRef,
    scriptureText,
    prayer,
    actionId: action.id,
    actionText: action.text,
  });
}

// A consumer such as `head` closes the pipe before the last line.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    throw error;
  }
});

const options = parseOptionsOrExit();
for (const date of listDates(options.startDate, options.endDate)) {
  console.log(formatDay(date, options));
}
