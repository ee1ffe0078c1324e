import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { GuidePrayer } from '../../../libs/common/guides';
import { AppText } from '../../../libs/components/AppText';
import { Card } from '../../../libs/components/Card';

export function PrayerCard({ prayer }: { prayer: GuidePrayer }): ReactNode {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="overline" color="accent">
        {prayer.title}
      </AppText>
      <AppText variant="guidePrayer">{prayer.text}</AppText>
      <AppText variant="caption" color="mutedText">
        {prayer.attribution}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the inset of the section, so the card is as wide as every other.
  card: { gap: 8, marginHorizontal: -6 },
});
