import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Guide } from '../../../libs/common/guides';
import { AppText } from '../../../libs/components/AppText';
import { ListCard } from '../../../libs/components/ListCard';
import { ListRow } from '../../../libs/components/ListRow';
import { Section } from '../../../libs/components/Section';

type DisclaimerKind = 'formation' | 'safety' | 'budget' | 'temper';

const DISCLAIMER_KIND_BY_GUIDE_ID: Partial<Record<string, DisclaimerKind>> = {
  'household-budget': 'budget',
  'after-losing-your-temper': 'temper',
};

function getDisclaimerKind({ id, isSafety }: Guide): DisclaimerKind {
  return isSafety ? 'safety' : (DISCLAIMER_KIND_BY_GUIDE_ID[id] ?? 'formation');
}

/** The sources and the disclaimer. */
export function GuideFooter({ guide }: { guide: Guide }): ReactNode {
  const { t } = useTranslation('guides');
  return (
    <>
      <Section title={t('sources')}>
        <ListCard>
          {guide.sources.map(({ title, reference }) => (
            <ListRow
              key={title + reference}
              title={title}
              subtitle={reference}
              style={styles.source}
            />
          ))}
        </ListCard>
      </Section>
      <View style={styles.disclaimer}>
        <AppText variant="caption" color="mutedText">
          {t(`disclaimer.${getDisclaimerKind(guide)}`)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  source: { paddingVertical: 12 },
  disclaimer: { paddingHorizontal: 6 },
});
