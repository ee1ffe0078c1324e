import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { Services } from './libs/common/services';
import { i18n } from './libs/localization/i18n';
import { DayThemeProvider } from './libs/providers/DayThemeProvider';
import { DoubleTapProvider } from './libs/providers/DoubleTapProvider';
import { DraftAutosave } from './libs/providers/DraftAutosave';
import { ReduceMotionProvider } from './libs/providers/ReduceMotionProvider';
import { ServicesProvider } from './libs/providers/ServicesProvider';
import { StoreProvider } from './libs/providers/StoreProvider';
import { ToastProvider } from './libs/providers/ToastProvider';
import { TodayProvider } from './libs/providers/TodayProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashScreen } from './src/screens/Crash/CrashScreen';

export function App({ services }: { services: Services }): ReactNode {
  useEffect(() => {
    // A failure needs no message: the next launch, export or "Delete all data" repeats the deletion.
    services.exporter.deleteCachedFiles().catch(() => undefined);
  }, [services]);

  return (
    <ServicesProvider value={services}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StoreProvider>
            <DraftAutosave />
            <DoubleTapProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <TodayProvider>
                  <DayThemeProvider>
                    <ReduceMotionProvider>
                      <ToastProvider>
                        <RootNavigator />
                      </ToastProvider>
                    </ReduceMotionProvider>
                  </DayThemeProvider>
                </TodayProvider>
              </ErrorBoundary>
            </DoubleTapProvider>
          </StoreProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesProvider>
  );
}
