import { useEffect } from 'react';
import type { LocalDate } from '../../../libs/common/dateTypes';
import type { DailyAction } from '../../../libs/core/action/dailyAction';
import {
  pinDailyAction,
  selectDailyAction,
  selectIsActionPinned,
} from '../../../libs/redux/dailyAction';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';

/** Returns the action of `date` and pins it on first display. */
export function useDailyAction(date: LocalDate): DailyAction {
  const dispatch = useAppDispatch();
  const dailyAction = useAppSelector(state => selectDailyAction(state, date));
  const isPinned = useAppSelector(state => selectIsActionPinned(state, date));

  useEffect(() => {
    if (!isPinned) {
      // A failure shows no toast. `dailyAction` is a dependency so that the next check-in,
      // which recomputes it, retries the write.
      dispatch(pinDailyAction(date)).catch(() => undefined);
    }
  }, [dispatch, date, isPinned, dailyAction]);

  return dailyAction;
}
