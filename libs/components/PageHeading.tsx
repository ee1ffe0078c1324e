import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface PageHeadingProps {
  title: string;
  overline?: string;
  subtitle?: string;
}

export function PageHeading({
  title,
  overline,
  subtitle,
}: PageHeadingProps): ReactNode {
  return (
    <View style={styles.container}>
      {overline !== undefined && (
        <AppText variant="overline" color="accent">
          {overline}
        </AppText>
      )}
      <AppText role="heading" variant="display" isScaleLimited>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText color="mutedText">{subtitle}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4, paddingHorizontal: 6, paddingVertical: 4 },
});
