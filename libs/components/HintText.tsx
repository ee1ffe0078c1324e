import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** A muted remark between cards, aligned with the section titles. */
export function HintText({ children }: { children: string }): ReactNode {
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="mutedText">
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 6 },
});
