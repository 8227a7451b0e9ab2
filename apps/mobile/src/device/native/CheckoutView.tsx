import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import InAppBrowser from 'react-native-inappbrowser-reborn';
import type { CheckoutViewProps } from '../DeviceServices';

const BROWSER_OPTIONS = {
  animated: true,
  modalEnabled: true,
  modalPresentationStyle: 'fullScreen',
  dismissButtonStyle: 'close',
  // Otherwise Android closes the tab when the payer switches to a bank or wallet app.
  showInRecents: true,
} as const;

export function CheckoutView({ checkoutUrl, onClose }: CheckoutViewProps): null {
  const reportClose = useEffectEvent(onClose);

  useEffect(() => {
    let isMounted = true;
    let isOpen = true;

    // On iOS, close() dismisses the topmost view controller, even if it is not the browser.
    function closeBrowser(): void {
      if (isOpen) InAppBrowser.close();
      isOpen = false;
    }

    function handleBrowserClosed(): void {
      isOpen = false;
      if (isMounted) reportClose();
    }

    // The server's return page opens a deep link, which does not dismiss the browser on iOS.
    const subscription = Linking.addEventListener('url', closeBrowser);
    InAppBrowser.open(checkoutUrl, BROWSER_OPTIONS).then(handleBrowserClosed, handleBrowserClosed);

    return () => {
      isMounted = false;
      subscription.remove();
      closeBrowser();
    };
  }, [checkoutUrl]);

  return null;
}
