import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from './AppText';
import { useAnnouncement } from './useAnnouncement';

/** The counter appears at this fraction of the limit. */
const COUNTER_THRESHOLD = 0.8;

export interface FieldMessageProps {
  error?: string;
  /** Shown as a counter. The input never truncates, because `maxLength` cuts a paste silently and splits emoji. */
  counter?: { length: number; limit: number };
}

/** The error and the length counter under a text input. */
export function FieldMessage({
  error,
  counter,
  isScaleLimited,
}: FieldMessageProps & Pick<AppTextProps, 'isScaleLimited'>): ReactNode {
  const { t } = useTranslation();
  const isCounterVisible =
    counter !== undefined &&
    counter.length >= counter.limit * COUNTER_THRESHOLD;

  useAnnouncement(error);

  if (!error && !isCounterVisible) {
    return null;
  }
  return (
    <View style={styles.row}>
      <AppText
        variant="caption"
        color="danger"
        isScaleLimited={isScaleLimited}
        style={styles.error}
      >
        {error}
      </AppText>
      {isCounterVisible && (
        <AppText
          variant="captionMedium"
          isScaleLimited={isScaleLimited}
          color={counter.length > counter.limit ? 'danger' : 'mutedText'}
        >
          {t('lengthCounter', counter)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 2,
  },
  error: { flexShrink: 1 },
});
