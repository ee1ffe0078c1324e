import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../libs/components/Card';
import { ListRow } from '../../../libs/components/ListRow';
import { PeriodCellRow } from '../../../libs/components/PeriodCellRow';
import type { Evidence } from '../../../libs/core/rule/evidence';
import { prefixFrequency } from '../../../libs/localization/commitmentLabels';
import { getEvidenceLabel } from '../../../libs/localization/evidenceLabels';
import { useSave } from '../../../libs/providers/useSave';
import { saveCheckInToggle } from '../../../libs/redux/rule';
import { SPACING } from '../../../libs/styles/layout';

interface CommitmentCardProps {
  evidence: Evidence;
  onPress: () => void;
}

export function CommitmentCard({
  evidence,
  onPress,
}: CommitmentCardProps): ReactNode {
  const save = useSave();
  const { id, text, frequency } = evidence.commitment;
  return (
    <Card isPadded={false}>
      <ListRow
        title={text}
        subtitle={prefixFrequency(frequency, getEvidenceLabel(evidence))}
        onPress={onPress}
        style={styles.summary}
      />
      <View style={styles.cells}>
        <PeriodCellRow
          evidence={evidence}
          onToggle={periodKey => save(saveCheckInToggle(id, periodKey))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 16, paddingBottom: SPACING.gap },
  cells: { paddingHorizontal: SPACING.cardPadding, paddingBottom: 16 },
});
