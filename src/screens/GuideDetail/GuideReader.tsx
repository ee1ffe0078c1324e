import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';
import type { Guide } from '../../../libs/common/guides';
import { Header } from '../../../libs/components/Header';
import { PageHeading } from '../../../libs/components/PageHeading';
import { Screen } from '../../../libs/components/Screen';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import { getReadingMinutes } from '../../../libs/core/guides/readingTime';
import {
  getMysterySet,
  orderSectionsForDate,
} from '../../../libs/core/guides/rosary';
import { useToday } from '../../../libs/providers/TodayProvider';
import { ContentsButton } from './ContentsButton';
import { EmergencyBanner } from './EmergencyBanner';
import { GuideFooter } from './GuideFooter';
import { SectionContent } from './SectionContent';
import { SuggestionCard } from './SuggestionCard';

/** `guide` must already be filtered by life stage. */
export function GuideReader({ guide }: { guide: Guide }): ReactNode {
  const { t } = useTranslation('guides');
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  const offsetByHeading = useRef(new Map<string, number>());
  const sections = orderSectionsForDate(guide.sections, today);

  function scrollToSection(heading: string): void {
    const y = offsetByHeading.current.get(heading);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  const header = (
    <Header>
      <ContentsButton
        headings={sections.map(section => section.heading)}
        onSelect={scrollToSection}
      />
    </Header>
  );
  return (
    <Screen header={header}>
      {/* A guide may contain no control, so the scroll view itself takes keyboard focus. */}
      <ScrollContent
        ref={scrollRef}
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        {guide.isSafety && <EmergencyBanner />}
        <PageHeading
          overline={t('overline', {
            category: t(`category.${guide.category}`),
            minuteCount: getReadingMinutes(guide),
          })}
          title={guide.title}
          subtitle={guide.summary}
        />
        {sections.map(section => (
          <SectionContent
            key={section.heading}
            section={section}
            isForToday={section.mysterySet === getMysterySet(today)}
            onLayout={({ nativeEvent }) =>
              offsetByHeading.current.set(section.heading, nativeEvent.layout.y)
            }
          />
        ))}
        <SuggestionCard guideId={guide.id} />
        <GuideFooter guide={guide} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 28 },
});
