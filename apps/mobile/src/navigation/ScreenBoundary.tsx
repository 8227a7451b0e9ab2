import { useNavigation } from '@react-navigation/native';
import { Suspense, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/Screen';

function FailureLayout({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.productName')} hasBackButton={navigation.canGoBack()}>
      {children}
    </Screen>
  );
}

/** Confines the loading and the failure of a screen to it, so the screens under it survive. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary Layout={FailureLayout}>
      <Suspense fallback={<LoadingState />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
