import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Frequency } from '../../../../libs/common/models';
import { CheckRow } from '../../../../libs/components/CheckRow';
import { FrequencyControl } from '../../../../libs/components/FrequencyControl';
import { SPACING } from '../../../../libs/styles/layout';

interface RuleOptionProps {
  text: string;
  subtitle: string;
  /** Undefined while the option is not in the rule. */
  selectedFrequency?: Frequency;
  onToggle: () => void;
  onFrequencyChange: (frequency: Frequency) => void;
}

export function RuleOption({
  text,
  subtitle,
  selectedFrequency,
  onToggle,
  onFrequencyChange,
}: RuleOptionProps): ReactNode {
  const isSelected = selectedFrequency !== undefined;
  return (
    <View>
      <CheckRow
        title={text}
        subtitle={isSelected ? undefined : subtitle}
        isChecked={isSelected}
        onPress={onToggle}
      />
      {isSelected && (
        <View style={styles.frequency}>
          <FrequencyControl
            frequency={selectedFrequency}
            onChange={onFrequencyChange}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frequency: { paddingHorizontal: SPACING.cardPadding, paddingBottom: 14 },
});
