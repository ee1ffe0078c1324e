import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { AppState } from 'react-native';
import type { LocalDate } from '../common/dateTypes';
import { useServices } from './ServicesProvider';
import { useRequiredContext } from './useRequiredContext';

const MILLISECONDS_PER_MINUTE = 60_000;

const TodayContext = createContext<LocalDate | null>(null);

/**
 * Reads the clock on resume and at the start of every minute. Midnight starts a minute in every time zone,
 * and neither platform reports a change of zone to JavaScript.
 */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useServices();
  const [today, setToday] = useState(() => clock.getLocalDate());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function refreshDate(): void {
      setToday(clock.getLocalDate());
      const elapsedMs =
        Date.parse(clock.getTimestamp()) % MILLISECONDS_PER_MINUTE;
      clearTimeout(timer);
      timer = setTimeout(refreshDate, MILLISECONDS_PER_MINUTE - elapsedMs);
    }
    refreshDate();
    const subscription = AppState.addEventListener('change', refreshDate);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
