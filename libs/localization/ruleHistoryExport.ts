import type { LocalDate } from '../common/dateTypes';
import type { Commitment, Frequency, ReviewChoice } from '../common/models';
import { getDateParts, getWeekEndDate } from '../core/date/localDate';
import { getPeriodKey } from '../core/date/period';
import { groupBy } from '../core/export/groupBy';
import {
  type CommitmentRecord,
  type DatedReview,
  listCommitmentRecords,
  listDatedReviews,
  type RuleData,
} from '../core/export/ruleHistory';
import { formatDate } from './formatDate';
import { i18n } from './i18n';

interface DecisionLine {
  commitmentId: string;
  text: string;
}

const t = i18n.getFixedT(null, 'settings', 'exportFile');

function formatWeek(startDate: LocalDate): string {
  return i18n.t('dateRange', {
    start: formatDate(startDate, 'shortMonthDay'),
    end: formatDate(getWeekEndDate(startDate), 'shortMonthDayYear'),
  });
}

/** Returns one line per month, such as "March 2025: 5, 6, 8". */
function formatDaysByMonth(dates: LocalDate[]): string[] {
  const datesByMonth = groupBy(dates, date => getPeriodKey('monthly', date));
  return [...datesByMonth.values()].map(monthDates => {
    const days = monthDates.map(date => getDateParts(date).day);
    return `${formatDate(monthDates[0], 'monthYear')}: ${days.join(', ')}`;
  });
}

function formatKeptPeriods(frequency: Frequency, dates: LocalDate[]): string[] {
  switch (frequency) {
    case 'daily':
      return formatDaysByMonth(dates);
    case 'weekly':
      return dates.map(formatWeek);
    case 'monthly':
      return dates.map(date => formatDate(date, 'monthYear'));
  }
}

function formatSchedule({ frequency, startDate, endDate }: Commitment): string {
  return t(endDate ? 'archivedSchedule' : 'activeSchedule', {
    frequency: i18n.t(`frequency.${frequency}`),
    start: formatDate(startDate, 'monthDayYear'),
    end: endDate && formatDate(endDate, 'monthDayYear'),
  });
}

/** Returns `heading` with `lines` indented under it, or nothing when `lines` is empty. */
function formatSection(heading: string, lines: string[]): string[] {
  return lines.length > 0 ? [heading, ...lines.map(line => `  ${line}`)] : [];
}

/** Each label is formatted outside the loop over decisions, because `formatDate` and `i18n.t` are slow on Hermes. */
function listDecisionLines(reviews: DatedReview[]): DecisionLine[] {
  const choiceLabels: Record<ReviewChoice, string> = {
    keep: i18n.t('review:choice.keep'),
    drop: i18n.t('review:choice.drop'),
    replace: i18n.t('review:choice.replace'),
  };
  return reviews.flatMap(({ date, decisions }) => {
    const dateLabel = formatDate(date, 'monthDayYear');
    return decisions.map(({ commitmentId, choice }) => ({
      commitmentId,
      text: `${dateLabel}: ${choiceLabels[choice]}`,
    }));
  });
}

function formatRecord(
  { commitment, successor, keptDates }: CommitmentRecord,
  decisionLines: DecisionLine[],
): string {
  return [
    commitment.text,
    formatSchedule(commitment),
    ...formatSection(
      t('kept'),
      formatKeptPeriods(commitment.frequency, keptDates),
    ),
    ...formatSection(
      t('reviews'),
      decisionLines.map(line => line.text),
    ),
    ...formatSection(t('replacedBy'), successor ? [successor.text] : []),
  ].join('\n');
}

export function formatRuleHistoryExport(
  data: RuleData,
  today: LocalDate,
): string {
  const title = t('ruleHistoryTitle', {
    date: formatDate(today, 'monthDayYear'),
  });
  const linesByCommitment = groupBy(
    listDecisionLines(listDatedReviews(data.reviews)),
    line => line.commitmentId,
  );
  const recordTexts = listCommitmentRecords(data).map(record =>
    formatRecord(record, linesByCommitment.get(record.commitment.id) ?? []),
  );
  return `${[title, ...recordTexts].join('\n\n')}\n`;
}
