import type { ReactElement } from 'react';
import { useErrorTranslator } from '../i18n/useErrorTranslator';
import { Banner } from './Banner';

/** Shows the failure of an action beside its button. Renders nothing while error is null. */
export function ErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  const translateError = useErrorTranslator();
  return error && <Banner tone="danger" message={translateError(error)} />;
}
