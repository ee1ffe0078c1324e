import type { DailyText } from '../../common/content';
import type { LiturgicalDay } from '../../common/liturgy';
import { DAILY_TEXTS } from '../../content/dailyTexts';

function findDailyText(key: string): DailyText | undefined {
  return DAILY_TEXTS.find(dailyText => dailyText.key === key);
}

/** Returns the text for the Sunday cycle of `day`, or else the text that all cycles share. */
export function getDailyText(day: LiturgicalDay): DailyText {
  const cycleKey = `${day.textKey}-${day.sundayCycle}`;
  const dailyText = findDailyText(cycleKey) ?? findDailyText(day.textKey);
  if (!dailyText) {
    throw new Error(
      `no daily text has key "${cycleKey}" or "${day.textKey}" (date ${day.date}, region ${day.region})`,
    );
  }
  return dailyText;
}
