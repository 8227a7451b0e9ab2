import { resolveLanguage } from '@escape-room/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ApiUrlContext } from './api/apiContext';
import { ErrorBoundary } from './components/ErrorBoundary';
import type { DeviceServices } from './device/DeviceServices';
import { DeviceServicesContext } from './device/useDeviceServices';
import { createI18n } from './i18n/createI18n';
import { RootNavigator } from './navigation/RootNavigator';
import { SessionProvider } from './session/SessionProvider';
import { AppFrame } from './ui/AppFrame';
import { ToastProvider } from './ui/Toast';

interface AppProps {
  deviceServices: DeviceServices;
  /** Without a trailing slash. */
  apiUrl: string;
  /** The URL path under which a browser build is served. */
  basePath?: string;
  /** Called with the initial language and after each change. */
  onLanguageChange?: (language: string) => void;
}

function subscribeToAppFocus(listener: (isFocused: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (status) =>
    listener(status === 'active'),
  );
  return () => subscription.remove();
}

export function App({
  deviceServices,
  apiUrl,
  basePath = '/',
  onLanguageChange,
}: AppProps): ReactElement {
  const { locale, networkState } = deviceServices;
  const [i18n] = useState(() => createI18n(resolveLanguage(locale.getLanguageTag())));

  useEffect(() => {
    onlineManager.setEventListener((listener) => networkState.subscribe(listener));
    focusManager.setEventListener(subscribeToAppFocus);
  }, [networkState]);

  useEffect(() => {
    if (!onLanguageChange) return undefined;
    onLanguageChange(i18n.language);
    i18n.on('languageChanged', onLanguageChange);
    return () => void i18n.off('languageChanged', onLanguageChange);
  }, [i18n, onLanguageChange]);

  return (
    <DeviceServicesContext value={deviceServices}>
      <ApiUrlContext value={apiUrl}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppFrame>
              <ErrorBoundary>
                <ToastProvider>
                  <SessionProvider>
                    <RootNavigator basePath={basePath} />
                  </SessionProvider>
                </ToastProvider>
              </ErrorBoundary>
            </AppFrame>
          </SafeAreaProvider>
        </I18nextProvider>
      </ApiUrlContext>
    </DeviceServicesContext>
  );
}
