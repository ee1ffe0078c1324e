import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import * as v from 'valibot';
import {
  GUIDE_AUTHORITIES,
  GUIDE_CATEGORIES,
  MYSTERY_SETS,
} from '../../common/guides';
import { LIFE_STAGES } from '../../common/models';
import { GUIDES } from '.';

const textSchema = v.pipe(
  v.string(),
  v.regex(/^\S+( \S+)*$/, 'text must be non-empty, trimmed and single-spaced'),
  v.regex(
    /^[^'"!—*_#`[\]<>]*$/,
    'text must not contain straight quotes, exclamation marks, em dashes or markup',
  ),
);

/** Keys must be unique so that a screen can use them as React keys. */
function createListSchema(itemSchema, getKey = item => item) {
  return v.pipe(
    v.array(itemSchema),
    v.nonEmpty(),
    v.check(
      items => new Set(items.map(getKey)).size === items.length,
      'list keys must be unique',
    ),
  );
}

const stagesSchema = createListSchema(v.picklist(LIFE_STAGES));
const restrictionEntries = {
  stages: v.optional(stagesSchema),
  requiresChildren: v.optional(v.boolean()),
};

const prayerSchema = v.strictObject({
  title: textSchema,
  text: textSchema,
  attribution: textSchema,
});

const sectionSchema = v.pipe(
  v.strictObject({
    ...restrictionEntries,
    heading: textSchema,
    authority: v.optional(v.picklist(GUIDE_AUTHORITIES)),
    body: v.optional(textSchema),
    steps: v.optional(createListSchema(textSchema)),
    items: v.optional(createListSchema(textSchema)),
    prayers: v.optional(createListSchema(prayerSchema, prayer => prayer.title)),
    mysterySet: v.optional(v.picklist(MYSTERY_SETS)),
  }),
  v.check(
    ({ body, steps, items, prayers }) =>
      Boolean(body ?? steps ?? items ?? prayers),
    'section must have body, steps, items or prayers',
  ),
);

const sourceSchema = v.strictObject({
  ...restrictionEntries,
  title: textSchema,
  reference: textSchema,
});

const guideSchema = v.strictObject({
  id: v.pipe(v.string(), v.slug()),
  title: textSchema,
  summary: textSchema,
  icon: v.string(),
  category: v.picklist(GUIDE_CATEGORIES),
  stages: stagesSchema,
  requiresChildren: v.boolean(),
  isSafety: v.boolean(),
  sections: createListSchema(sectionSchema, section => section.heading),
  sources: createListSchema(sourceSchema, source => source.title),
});

function listPrayers(guide) {
  return guide.sections.flatMap(section => section.prayers ?? []);
}

describe.each(GUIDES)('guide $id', guide => {
  it('matches the schema', () => {
    const { issues = [] } = v.safeParse(guideSchema, guide);
    expect(
      issues.map(issue => `${v.getDotPath(issue)}: ${issue.message}`),
    ).toEqual([]);
  });

  it('names an icon in the glyph map', () => {
    expect(glyphMap[guide.icon]).toEqual(expect.any(Number));
  });
});

it('uses one text and attribution for a prayer that several guides quote', () => {
  const prayers = GUIDES.flatMap(listPrayers);
  const firstOccurrences = prayers.map(({ title }) =>
    prayers.find(prayer => prayer.title === title),
  );
  expect(prayers).toEqual(firstOccurrences);
});

it('marks the smoke alarm and emergency guides as safety guides', () => {
  expect(GUIDES.filter(guide => guide.isSafety).map(guide => guide.id)).toEqual(
    ['smoke-alarms', 'first-three-minutes'],
  );
});

describe('the Rosary guide', () => {
  const rosary = GUIDES.find(guide => guide.id === 'rosary');

  it('contains every prayer of the Rosary', () => {
    expect(listPrayers(rosary).map(prayer => prayer.title)).toEqual([
      'Sign of the Cross',
      'Apostles’ Creed',
      'Our Father',
      'Hail Mary',
      'Glory Be',
      'Hail, Holy Queen',
    ]);
  });

  it.each(MYSTERY_SETS)('has one section of five %s mysteries', mysterySet => {
    const sections = rosary.sections.filter(
      section => section.mysterySet === mysterySet,
    );
    expect(sections.map(section => section.steps.length)).toEqual([5]);
  });
});
