import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Guide } from '../../../libs/common/guides';
import { HintText } from '../../../libs/components/HintText';
import { ListCard } from '../../../libs/components/ListCard';
import { ListRow } from '../../../libs/components/ListRow';
import { Section } from '../../../libs/components/Section';
import { TEMPER_GUIDE_ID } from '../../../libs/core/guides/guideIds';

type DisclaimerKind = 'formation' | 'safety' | 'budget' | 'temper';

const DISCLAIMER_KIND_BY_GUIDE_ID: Partial<Record<string, DisclaimerKind>> = {
  'household-budget': 'budget',
  [TEMPER_GUIDE_ID]: 'temper',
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
      <HintText>{t(`disclaimer.${getDisclaimerKind(guide)}`)}</HintText>
    </>
  );
}

const styles = StyleSheet.create({
  source: { paddingVertical: 12 },
});
