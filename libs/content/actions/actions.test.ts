import * as v from 'valibot';
import { FEASTS } from '../../../test/feasts';
import { ACTION_POOLS } from '../../common/content';
import { SEASONS } from '../../common/liturgy';
import { LIFE_STAGES } from '../../common/models';
import { GUIDES } from '../guides';
import { ACTIONS } from '.';

const actionSchema = v.pipe(
  v.strictObject({
    id: v.pipe(v.string(), v.regex(/^[a-z]+-\d{2,3}$/)),
    text: v.pipe(
      v.string(),
      v.maxLength(100),
      v.regex(/^[A-Z].*\.”?$/, 'text must be complete sentences'),
      v.regex(
        /^[^'"!—]*$/,
        'text must not contain straight quotes, exclamation marks or em dashes',
      ),
    ),
    seasons: v.pipe(v.array(v.picklist(SEASONS)), v.nonEmpty()),
    stages: v.pipe(v.array(v.picklist(LIFE_STAGES)), v.nonEmpty()),
    pool: v.picklist(ACTION_POOLS),
    celebrationId: v.optional(v.picklist(FEASTS.map(feast => feast.id))),
    guideId: v.optional(v.picklist(GUIDES.map(guide => guide.id))),
  }),
  v.check(
    action => (action.pool === 'celebration') === 'celebrationId' in action,
    'celebrationId must be set if and only if pool is "celebration"',
  ),
);

const MIN_WEEKLY_POOL_SIZE = 12;
const MIN_WEEKDAY_POOL_SIZES = {
  advent: 28,
  christmas: 20,
  lent: 44,
  easter: 50,
  ordinaryTime: 120,
};

describe('ACTIONS', () => {
  it('matches the schema', () => {
    const { issues = [] } = v.safeParse(v.array(actionSchema), ACTIONS);

    expect(
      issues.map(issue => `${v.getDotPath(issue)}: ${issue.message}`),
    ).toEqual([]);
  });

  it.each(['id', 'text'])('has no duplicate %s', field => {
    const values = ACTIONS.map(action => action[field]);

    expect(
      values.filter((value, index) => values.indexOf(value) !== index),
    ).toEqual([]);
  });

  it('links only to guides that every stage of the action can open', () => {
    const invalidActions = ACTIONS.filter(({ guideId, stages }) => {
      const guide = GUIDES.find(({ id }) => id === guideId);
      return guide && stages.some(stage => !guide.stages.includes(stage));
    });

    expect(invalidActions).toEqual([]);
  });

  it.each([
    ['weekday', []],
    ['sunday', ['advent,lent', 'christmas,easter']],
    ['friday', ['advent,lent', 'christmas,easter']],
  ])('shares no %s action between adjacent seasons', (pool, expected) => {
    const seasonLists = ACTIONS.filter(
      action => action.pool === pool && action.seasons.length > 1,
    ).map(action => action.seasons.join());

    expect(new Set(seasonLists)).toEqual(new Set(expected));
  });

  it('has the same commitment pool in every season with a Wednesday', () => {
    const seasonLists = ACTIONS.filter(
      action => action.pool === 'commitment',
    ).map(action => action.seasons.join());

    expect(new Set(seasonLists)).toEqual(
      new Set(['advent,christmas,lent,easter,ordinaryTime']),
    );
  });
});

describe('life stage wording', () => {
  function listMatchingTexts(lifeStage, pattern) {
    return ACTIONS.filter(action => action.stages.includes(lifeStage))
      .map(action => action.text)
      .filter(text => pattern.test(text));
  }

  const MARRIAGE_PATTERN = /\byour (wife|marriage|wedding)\b/i;
  const CHILDREN_PATTERN = /\byour (child|children|kids|sons?|daughters?)\b/i;

  it('never mentions his marriage to youngMan', () => {
    expect(listMatchingTexts('youngMan', MARRIAGE_PATTERN)).toEqual([]);
  });

  it.each(['youngMan', 'husband'])(
    'never mentions his children to %s',
    lifeStage => {
      expect(listMatchingTexts(lifeStage, CHILDREN_PATTERN)).toEqual([]);
    },
  );

  it('gives father an alternative in every marriage action', () => {
    const texts = listMatchingTexts('father', MARRIAGE_PATTERN);

    expect(texts).not.toEqual([]);
    expect(
      texts.filter(text => !/^If you are married, .+ If not, /.test(text)),
    ).toEqual([]);
  });
});

describe.each(LIFE_STAGES)('pool sizes for %s', lifeStage => {
  describe.each(Object.entries(MIN_WEEKDAY_POOL_SIZES))(
    'in %s',
    (season, minWeekdayPoolSize) => {
      function countActions(pool) {
        return ACTIONS.filter(
          action =>
            action.pool === pool &&
            action.seasons.includes(season) &&
            action.stages.includes(lifeStage),
        ).length;
      }

      it.each([
        ['sunday', MIN_WEEKLY_POOL_SIZE],
        ['friday', MIN_WEEKLY_POOL_SIZE],
        ['commitment', MIN_WEEKLY_POOL_SIZE],
        ['weekday', minWeekdayPoolSize],
      ])('the %s pool has at least %i actions', (pool, minSize) => {
        expect(countActions(pool)).toBeGreaterThanOrEqual(minSize);
      });

      it('the weekday pool size is not a multiple of 7', () => {
        expect(countActions('weekday') % 7).not.toBe(0);
      });
    },
  );
});
