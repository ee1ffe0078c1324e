import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** A longer title, such as a commitment in the user's own words, would take over two lines of display type. */
const LONG_TITLE_LENGTH = 40;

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
  const isLong = title.length > LONG_TITLE_LENGTH;
  return (
    <View style={styles.container}>
      {overline !== undefined && (
        <AppText variant="overline" color="accent">
          {overline}
        </AppText>
      )}
      <AppText
        role="heading"
        variant={isLong ? 'serifHeading' : 'display'}
        isScaleLimited={!isLong}
      >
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
