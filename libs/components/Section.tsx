import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionTitleProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <AppText role="heading" variant="overline" color="mutedText">
          {title}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="captionStrong" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<SectionTitleProps>): ReactNode {
  return (
    <View style={action && styles.sectionWithAction}>
      <SectionTitle title={title} action={action} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The 44 pt target of the action extends into the gap above, so the title keeps its usual position.
  sectionWithAction: { marginTop: -12 },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  title: { flex: 1, paddingHorizontal: 6, paddingTop: 6, paddingBottom: 8 },
  action: {
    justifyContent: 'flex-end',
    paddingHorizontal: 6,
    paddingBottom: 7,
  },
});
