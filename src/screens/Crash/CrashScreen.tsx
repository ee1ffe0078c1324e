import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../../libs/components/Button';
import { EmptyState } from '../../../libs/components/EmptyState';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import {
  createStylesHook,
  ThemeProvider,
} from '../../../libs/providers/ThemeProvider';

function CrashMessage({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
        <EmptyState title={t('crash.title')} message={t('crash.message')}>
          <Button label={t('tryAgain')} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </SafeAreaView>
  );
}

/** The fallback of the error boundary. It reads neither the store nor the calendar, since either may have thrown. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ThemeProvider preference="system" liturgicalColor="green">
      <CrashMessage onRetry={resetErrorBoundary} />
    </ThemeProvider>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
