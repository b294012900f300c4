import {QueryClientProvider} from '@tanstack/react-query';
import React, {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ErrorBoundary} from './src/components/common/ErrorBoundary';
import {FailureScreen} from './src/components/common/FailureScreen';
import {SnackbarProvider} from './src/components/common/SnackbarProvider';
import {CellularDialog} from './src/components/downloads/CellularDialog';
import {MapAuthorization} from './src/components/map/MapAuthorization';
import {createQueryClient} from './src/context/createQueryClient';
import {LocaleProvider} from './src/context/LocaleContext';
import {ServicesContext} from './src/context/ServicesContext';
import {useStartUp} from './src/hooks/useStartUp';
import {createI18n} from './src/localization/createI18n';
import {RootNavigator} from './src/navigation/RootNavigator';
import {darkTheme, lightTheme, ThemeContext} from './src/theme/useTheme';

function AppContent({stackOptions}) {
  const startUp = useStartUp();
  if (!startUp.isSuccess) {
    return (
      startUp.isError && <FailureScreen onRetry={() => startUp.refetch()} />
    );
  }
  return (
    <SnackbarProvider>
      <RootNavigator stackOptions={stackOptions} />
      <CellularDialog />
      <MapAuthorization />
    </SnackbarProvider>
  );
}

/** `services` comes from `createServices`. */
export function App({services, stackOptions}) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [queryClient] = useState(createQueryClient);
  const [i18n] = useState(createI18n);

  return (
    <GestureHandlerRootView
      style={[styles.root, {backgroundColor: theme.colors.page}]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeContext value={theme}>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <I18nextProvider i18n={i18n}>
                <LocaleProvider>
                  <ErrorBoundary>
                    <AppContent stackOptions={stackOptions} />
                  </ErrorBoundary>
                </LocaleProvider>
              </I18nextProvider>
            </QueryClientProvider>
          </ServicesContext>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
