import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { GoogleButtonProps, GoogleIdentity } from '../DeviceServices';

const SCRIPT_URL = 'https://accounts.google.com/gsi/client';
const MAX_BUTTON_WIDTH_PX = 400;

const CONTAINER_STYLE: CSSProperties = {
  display: 'grid',
  placeItems: 'center',
  minHeight: 48,
  // An iframe gets an opaque background if its color-scheme differs from that of its element.
  colorScheme: 'light',
};

let scriptPromise: Promise<void> | null = null;

function loadScript(): Promise<void> {
  scriptPromise ??= new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = SCRIPT_URL;
    script.onload = () => resolve();
    script.onerror = () => {
      script.remove();
      scriptPromise = null;
      reject(new Error(`Failed to load ${SCRIPT_URL}`));
    };
    document.head.append(script);
  });
  return scriptPromise;
}

export function createGoogleIdentity(clientId: string): GoogleIdentity {
  // Google Identity Services keeps one callback per page, and a stack can mount several buttons.
  let deliverIdToken: ((idToken: string) => void) | undefined;

  function GoogleButton({ isDisabled, onIdToken, onError }: GoogleButtonProps): ReactElement {
    const containerRef = useRef<HTMLDivElement>(null);
    const { language } = useTranslation().i18n;
    const reportIdToken = useEffectEvent(onIdToken);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      const renderButton = (): void => {
        if (!containerRef.current) return;
        google.accounts.id.initialize({
          client_id: clientId,
          callback: ({ credential }) => deliverIdToken?.(credential),
        });
        google.accounts.id.renderButton(containerRef.current, {
          type: 'standard',
          size: 'large',
          text: 'continue_with',
          locale: language,
          width: Math.min(containerRef.current.clientWidth, MAX_BUTTON_WIDTH_PX),
          click_listener: () => {
            deliverIdToken = (idToken) => reportIdToken(idToken);
          },
        });
      };
      loadScript()
        .then(renderButton)
        .catch((error: Error) => reportError(error));
    }, [language]);

    return (
      <div
        ref={containerRef}
        inert={isDisabled}
        style={{ ...CONTAINER_STYLE, opacity: isDisabled ? 0.5 : 1 }}
      />
    );
  }

  return { GoogleButton };
}
