import * as v from 'valibot';
import { FREQUENCIES, LIFE_STAGES } from '../../common/models';
import { SUGGESTED_COMMITMENTS } from '../../content/suggestions';
import { findGuide } from '../guides/visibleGuides';
import { validateCommitmentText } from './commitmentText';
import { listSuggestions } from './suggestions';

const suggestionSchema = v.strictObject({
  text: v.string(),
  frequency: v.picklist(FREQUENCIES),
  stages: v.array(v.picklist(LIFE_STAGES)),
  requiresMarriage: v.optional(v.literal(true)),
  guideId: v.optional(v.string()),
});

it('bundles suggestions that match their schema', () => {
  expect(
    v.safeParse(v.array(suggestionSchema), SUGGESTED_COMMITMENTS).issues,
  ).toBeUndefined();
});

it('suggests only valid, distinct texts', () => {
  const invalidSuggestions = SUGGESTED_COMMITMENTS.filter(({ text }, index) =>
    validateCommitmentText(text, SUGGESTED_COMMITMENTS.slice(0, index)),
  );

  expect(invalidSuggestions).toEqual([]);
});

it.each([
  ['youngMan', /wife|child/],
  ['husband', /child/],
])('suggests to a %s nothing that matches %s', (lifeStage, hiddenPattern) => {
  expect(
    listSuggestions(lifeStage).filter(({ text }) => hiddenPattern.test(text)),
  ).toEqual([]);
});

it.each(LIFE_STAGES)('names only guides that a %s can open', lifeStage => {
  expect(
    listSuggestions(lifeStage).filter(
      ({ guideId }) => guideId && !findGuide(guideId, lifeStage),
    ),
  ).toEqual([]);
});
