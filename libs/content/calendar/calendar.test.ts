import * as v from 'valibot';
import { FEASTS } from '../../../test/feasts';
import { ANCHORS, FeastId, PRECEDENCES } from '../../common/calendarData';
import {
  CALENDAR_REGIONS,
  LITURGICAL_COLORS,
  PENANCE_TYPES,
  RANKS,
} from '../../common/liturgy';
import { createLocalDate, getDateParts } from '../../core/date/localDate';
import { getCalendarYear } from '../../core/liturgy/calendarYear';
import { isInCalendar } from '../../core/liturgy/schedule';
import { FEASTS_BY_MONTH, FIXED_SOLEMNITIES, REGION_RULES } from '.';

const MAX_TITLE_LENGTH = 44;
const COMMON_YEAR = 2027;

function createIntegerSchema(min, max) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const regionsSchema = v.pipe(
  v.array(v.picklist(CALENDAR_REGIONS)),
  v.nonEmpty(),
);
const yearSchema = createIntegerSchema(1970, 9999);
const monthDayEntries = {
  month: createIntegerSchema(1, 12),
  day: createIntegerSchema(1, 31),
};
const existingDateCheck = v.check(
  ({ month, day }) =>
    getDateParts(createLocalDate(COMMON_YEAR, month, day)).month === month,
  'month and day must exist in every year',
);

const movableRuleSchema = v.union([
  v.strictObject({
    anchor: v.picklist(ANCHORS),
    offset: v.pipe(v.number(), v.integer()),
  }),
  v.pipe(
    v.strictObject({
      ...monthDayEntries,
      weekdays: v.pipe(v.array(createIntegerSchema(0, 6)), v.nonEmpty()),
    }),
    existingDateCheck,
  ),
]);

const feastEntries = {
  id: v.pipe(v.string(), v.regex(/^[a-z]+(_[a-z]+)*$/)),
  name: v.pipe(v.string(), v.nonEmpty()),
  title: v.optional(v.pipe(v.string(), v.nonEmpty())),
  rank: v.picklist([...RANKS, 'optionalMemorial']),
  precedence: v.optional(v.picklist(PRECEDENCES)),
  color: v.optional(v.picklist(LITURGICAL_COLORS)),
  textKey: v.optional(v.string()),
  isTransferredForward: v.optional(v.literal(true)),
  regions: v.optional(regionsSchema),
  excludedRegions: v.optional(regionsSchema),
  firstYear: v.optional(yearSchema),
  lastYear: v.optional(yearSchema),
};

const feastSchema = v.pipe(
  v.union([
    v.pipe(
      v.strictObject({ ...feastEntries, ...monthDayEntries }),
      existingDateCheck,
    ),
    v.strictObject({ ...feastEntries, movableRule: movableRuleSchema }),
  ]),
  v.check(
    ({ name, title = name }) => title.length <= MAX_TITLE_LENGTH,
    `the display title must have at most ${MAX_TITLE_LENGTH} characters`,
  ),
  v.check(
    ({ rank, color }) =>
      (rank === 'optionalMemorial') === (color === undefined),
    'color must be set unless rank is optionalMemorial',
  ),
  v.check(
    ({ rank, movableRule, textKey }) =>
      !['solemnity', 'feast'].includes(rank) || Boolean(textKey ?? movableRule),
    'a fixed solemnity or feast must have a textKey',
  ),
);

const solemnityIdsSchema = v.array(
  v.picklist(
    FEASTS.filter(feast => feast.rank === 'solemnity').map(feast => feast.id),
  ),
);

const regionRulesSchema = v.strictObject({
  countryCodes: v.array(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/))),
  sundayFeastIds: v.array(
    v.picklist([FeastId.Epiphany, FeastId.Ascension, FeastId.CorpusChristi]),
  ),
  adjacentSundayFeastIds: solemnityIdsSchema,
  holyDayIds: v.pipe(solemnityIdsSchema, v.includes(FeastId.Christmas)),
  saturdayOrMondayExemptIds: solemnityIdsSchema,
  lentFridayPenanceType: v.picklist(PENANCE_TYPES),
  otherFridayPenanceType: v.picklist(PENANCE_TYPES),
});

describe('feasts', () => {
  it('match the schema', () => {
    const messages = FEASTS.flatMap(feast =>
      (v.safeParse(feastSchema, feast).issues ?? []).map(
        issue => `${feast.id}: ${issue.message}`,
      ),
    );

    expect(messages).toEqual([]);
  });

  it('are in the file of their month', () => {
    const misfiledFeasts = FEASTS_BY_MONTH.flatMap((feasts, index) =>
      feasts.filter(feast => feast.month !== index + 1),
    );

    expect(misfiledFeasts).toEqual([]);
  });

  it('are in fixedSolemnities.json exactly when they are solemnities with a fixed date', () => {
    expect(
      FEASTS.filter(feast => feast.rank === 'solemnity' && !feast.movableRule),
    ).toEqual(FIXED_SOLEMNITIES);
  });

  it.each(CALENDAR_REGIONS)('have one entry per id and year in %s', region => {
    const changeYears = new Set(
      FEASTS.flatMap(feast => [feast.firstYear, feast.lastYear]).filter(
        Boolean,
      ),
    );

    const keys = [...changeYears].flatMap(year =>
      FEASTS.filter(feast =>
        isInCalendar(feast, getCalendarYear(year, region)),
      ).map(feast => `${year} ${feast.id}`),
    );

    expect(keys).toEqual([...new Set(keys)]);
  });

  it('include every id that the rules refer to', () => {
    expect(FEASTS.map(feast => feast.id)).toEqual(
      expect.arrayContaining(Object.values(FeastId)),
    );
  });
});

describe('region rules', () => {
  it('cover exactly the calendar regions', () => {
    expect(Object.keys(REGION_RULES)).toEqual(CALENDAR_REGIONS);
  });

  it.each(CALENDAR_REGIONS)('match the schema in %s', region => {
    expect(
      v.safeParse(regionRulesSchema, REGION_RULES[region]).issues,
    ).toBeUndefined();
  });

  it('assign each country to one region', () => {
    const countryCodes = Object.values(REGION_RULES).flatMap(
      rules => rules.countryCodes,
    );

    expect(countryCodes).toEqual([...new Set(countryCodes)]);
  });
});
