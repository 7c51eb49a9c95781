import {useEffect, useState, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './components/ErrorBoundary';
import {ToastProvider} from './components/Toast';
import {AppearanceProvider} from './context/AppearanceProvider';
import {ServicesProvider} from './context/ServicesProvider';
import {createAppRuntime, type AppOptions} from './createAppRuntime';
import {AppRoot} from './navigation/AppRoot';

/** The whole app. The entry point passes in the device's adapters and the server's address. */
export function DotoryApp(options: AppOptions): ReactElement {
  const [{services, i18n}] = useState(() => createAppRuntime(options));

  useEffect(() => {
    void services.start();
    return () => void services.stop();
  }, [services]);

  return (
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <ServicesProvider services={services}>
          <AppearanceProvider>
            <ErrorBoundary>
              <ToastProvider>
                <AppRoot />
              </ToastProvider>
            </ErrorBoundary>
          </AppearanceProvider>
        </ServicesProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
