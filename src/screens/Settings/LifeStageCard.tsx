import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIFE_STAGES } from '../../../libs/common/models';
import { AppText } from '../../../libs/components/AppText';
import { Card } from '../../../libs/components/Card';
import { SegmentedControl } from '../../../libs/components/SegmentedControl';
import { hasChildren } from '../../../libs/core/guides/visibleGuides';
import { useSave } from '../../../libs/providers/useSave';
import { useAppSelector } from '../../../libs/redux/hooks';
import { saveLifeStage, selectLifeStage } from '../../../libs/redux/profile';
import { SPACING } from '../../../libs/styles/layout';

export function LifeStageCard(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const save = useSave();
  const lifeStage = useAppSelector(selectLifeStage);
  return (
    <Card>
      <SegmentedControl
        label={t('lifeStage')}
        values={LIFE_STAGES}
        selectedValue={lifeStage}
        getLabel={stage => t(`common:lifeStage.${stage}`)}
        onChange={stage => save(saveLifeStage(stage))}
      />
      <View accessible style={styles.row}>
        <AppText variant="row" style={styles.label}>
          {t('hasChildren')}
        </AppText>
        <AppText color="mutedText">
          {t(hasChildren(lifeStage) ? 'yes' : 'no')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingTop: 2,
  },
  label: { flex: 1 },
});
