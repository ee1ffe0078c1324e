import * as v from 'valibot';
import { CALENDAR_REGIONS } from '../libs/common/liturgy';
import { LIFE_STAGES } from '../libs/common/models';
import { parseLocalDate } from '../libs/core/date/localDate';
import { SCENARIO_NAMES } from './scenarios';

const previewOptionsSchema = v.object({
  scenario: v.optional(v.picklist(SCENARIO_NAMES)),
  date: v.optional(v.pipe(v.string(), v.transform(parseLocalDate))),
  fontScale: v.optional(
    v.pipe(v.string(), v.toNumber(), v.minValue(0.5), v.maxValue(4)),
    '1',
  ),
  // These two apply to the sample data of a scenario.
  lifeStage: v.optional(v.picklist(LIFE_STAGES), 'father'),
  region: v.optional(v.picklist(CALENDAR_REGIONS), 'united-states'),
});

export type PreviewOptions = v.InferOutput<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const entries = [...new URLSearchParams(queryString)].filter(
    ([, value]) => value !== '',
  );
  const result = v.safeParse(previewOptionsSchema, Object.fromEntries(entries));
  if (!result.success) {
    throw new Error(`invalid query parameter: ${v.summarize(result.issues)}`);
  }
  return result.output;
}
