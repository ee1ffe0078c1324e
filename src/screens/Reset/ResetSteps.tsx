import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../libs/components/AppText';
import { ListRow } from '../../../libs/components/ListRow';
import { RowList } from '../../../libs/components/RowList';
import { applyOpacity, GOLD, WHITE } from '../../../libs/styles/colors';
import { RADIUS } from '../../../libs/styles/layout';

const STEP_NAMES = ['stop', 'stepAway', 'speakLater'] as const;

export function ResetSteps(): ReactNode {
  const { t } = useTranslation('reset');
  return (
    <RowList style={styles.card}>
      {STEP_NAMES.map((name, index) => (
        <ListRow
          key={name}
          title={t(`step.${name}.title`)}
          subtitle={t(`step.${name}.description`)}
          leading={
            <AppText variant="serifHeading" style={styles.number}>
              {index + 1}
            </AppText>
          }
        />
      ))}
    </RowList>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    backgroundColor: applyOpacity(WHITE, 0.05),
  },
  number: { minWidth: 18, color: GOLD },
});
