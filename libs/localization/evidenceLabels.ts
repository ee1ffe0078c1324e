import type { Evidence } from '../core/rule/evidence';
import { i18n } from './i18n';

/** Returns "Kept 5 of the last 7 days", or in the first period "Starts today" or "Kept today". */
export function getEvidenceLabel({
  commitment,
  periods,
  keptCount,
}: Evidence): string {
  const { frequency } = commitment;
  if (periods.length > 1) {
    return i18n.t(`evidence.${frequency}.window`, {
      keptCount,
      periodCount: periods.length,
    });
  }
  return i18n.t(
    `evidence.${frequency}.${keptCount === 0 ? 'firstPeriod' : 'firstPeriodKept'}`,
  );
}
