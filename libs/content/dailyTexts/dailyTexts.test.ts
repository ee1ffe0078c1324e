import * as v from 'valibot';
import { FEASTS } from '../../../test/feasts';
import { DAILY_TEXTS } from '.';

const MAX_SCRIPTURE_LENGTH = 150;
const MAX_PRAYER_LENGTH = 130;

function createLineSchema(maxLength) {
  return v.pipe(v.string(), v.regex(/^\S+( \S+)*$/), v.maxLength(maxLength));
}

const dailyTextSchema = v.strictObject({
  key: v.pipe(v.string(), v.regex(/^[a-z]+(-[a-z\d]+)*(-[ABC])?$/)),
  gospelRef: v.optional(
    v.pipe(v.string(), v.regex(/^(Matthew|Mark|Luke|John) \d+:\d/)),
  ),
  scriptureRef: v.pipe(
    v.string(),
    v.regex(/^(\d )?[A-Z][a-z]+ \d+:\d+(-\d+)?$/),
  ),
  scriptureText: createLineSchema(MAX_SCRIPTURE_LENGTH),
  prayer: v.pipe(createLineSchema(MAX_PRAYER_LENGTH), v.endsWith('Amen.')),
});

describe('daily texts', () => {
  it('match the schema', () => {
    expect(
      DAILY_TEXTS.filter(dailyText => !v.is(dailyTextSchema, dailyText)),
    ).toEqual([]);
  });

  it.each(['key', 'prayer'])('repeat no %s', field => {
    const values = DAILY_TEXTS.map(dailyText => dailyText[field]);

    expect(values).toEqual([...new Set(values)]);
  });

  it('omit gospelRef only on Holy Saturday and national feasts', () => {
    const nationalKeys = FEASTS.filter(feast => feast.regions).map(
      feast => feast.textKey,
    );

    const keys = DAILY_TEXTS.filter(
      ({ key, gospelRef }) => !gospelRef && !nationalKeys.includes(key),
    ).map(({ key }) => key);

    expect(keys).toEqual(['holy-saturday']);
  });
});
