import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { LocalDate } from '../../../libs/common/dateTypes';
import { Header } from '../../../libs/components/Header';
import { Screen } from '../../../libs/components/Screen';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import { getLiturgicalDay } from '../../../libs/core/liturgy/liturgicalDay';
import { useIsMotionReduced } from '../../../libs/providers/ReduceMotionProvider';
import { useToday } from '../../../libs/providers/TodayProvider';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectSettings } from '../../../libs/redux/settings';
import { MonthCard } from './MonthCard';
import { SelectedDayCard } from './SelectedDayCard';
import { UpcomingDays } from './UpcomingDays';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation('calendar');
  const isMotionReduced = useIsMotionReduced();
  const today = useToday();
  const region = useAppSelector(selectSettings).calendarRegion;
  const scrollRef = useRef<ScrollView>(null);
  const [selectedDate, setSelectedDate] = useState(today);

  function handleUpcomingDaySelect(date: LocalDate): void {
    setSelectedDate(date);
    scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  return (
    <Screen header={<Header title={t('title')} />}>
      <ScrollContent ref={scrollRef}>
        <MonthCard
          region={region}
          selectedDate={selectedDate}
          onSelect={setSelectedDate}
        />
        <SelectedDayCard day={getLiturgicalDay(selectedDate, region)} />
        <UpcomingDays region={region} onSelect={handleUpcomingDaySelect} />
      </ScrollContent>
    </Screen>
  );
}
