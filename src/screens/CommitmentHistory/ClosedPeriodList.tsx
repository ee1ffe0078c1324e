import {
  type PropsWithChildren,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Commitment } from '../../../libs/common/models';
import { HintText } from '../../../libs/components/HintText';
import { MonthList } from '../../../libs/components/MonthList';
import { listClosedPeriods } from '../../../libs/core/rule/history';
import { formatHistoryPeriod } from '../../../libs/localization/periodLabels';
import { useToday } from '../../../libs/providers/TodayProvider';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectCheckIns } from '../../../libs/redux/rule';
import { selectAreCollectionsLoaded } from '../../../libs/redux/storage';
import { SPACING } from '../../../libs/styles/layout';
import { ClosedPeriodRow } from './ClosedPeriodRow';

const PAGE_SIZE = 120;

/** The read-only record under `children`. Periods are computed one page at a time as the list scrolls. */
export function ClosedPeriodList({
  commitment,
  children,
}: PropsWithChildren<{ commitment: Commitment }>): ReactNode {
  const { t } = useTranslation('rule');
  const { frequency } = commitment;
  const today = useToday();
  const checkIns = useAppSelector(selectCheckIns);
  const areCheckInsLoaded = useAppSelector(state =>
    selectAreCollectionsLoaded(state, ['checkins']),
  );
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const periods = useMemo(
    () => listClosedPeriods(commitment, checkIns, today, maxCount),
    [commitment, checkIns, today, maxCount],
  );

  function handleEndReached(): void {
    if (periods.length === maxCount) {
      setMaxCount(maxCount + PAGE_SIZE);
    }
  }

  const listHeader = (
    <View style={styles.listHeader}>
      {children}
      {periods.length === 0 && (
        <HintText>{t(`history.empty.${frequency}`)}</HintText>
      )}
    </View>
  );
  return (
    <MonthList
      // Without the check-ins, every period would be reported as not kept.
      items={areCheckInsLoaded ? periods : []}
      getDate={period => period.startDate}
      titleDateStyle={frequency === 'daily' ? 'monthYear' : 'year'}
      renderRow={period => (
        <ClosedPeriodRow
          label={formatHistoryPeriod(frequency, period)}
          outcome={period.outcome}
        />
      )}
      ListHeaderComponent={listHeader}
      // An archived history can have no control, so the list itself takes keyboard focus.
      tabIndex={0}
      windowSize={7}
      onEndReached={handleEndReached}
      onEndReachedThreshold={3}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.gap },
});
