import type { PropsWithChildren, ReactNode } from 'react';
import { selectLiturgicalDay } from '../redux/day';
import { useAppSelector } from '../redux/hooks';
import { selectProfileStatus } from '../redux/profile';
import { selectSettings } from '../redux/settings';
import { ThemeProvider } from './ThemeProvider';
import { useToday } from './TodayProvider';

/** Takes the color scheme from the settings and the accent from the day. Onboarding has the green of the app icon. */
export function DayThemeProvider({ children }: PropsWithChildren): ReactNode {
  const today = useToday();
  const { themePreference } = useAppSelector(selectSettings);
  const hasProfile = useAppSelector(selectProfileStatus) === 'present';
  const { color } = useAppSelector(state => selectLiturgicalDay(state, today));
  return (
    <ThemeProvider
      preference={themePreference}
      liturgicalColor={hasProfile ? color : 'green'}
    >
      {children}
    </ThemeProvider>
  );
}
