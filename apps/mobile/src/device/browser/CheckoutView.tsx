import {
  BROWSER_CHECKOUT_COOKIE,
  getPaymentReturnPath,
  HOUR_MS,
  SECOND_MS,
} from '@escape-room/contract';
import { useEffect, useEffectEvent } from 'react';
import type { CheckoutViewProps } from '../DeviceServices';

const COOKIE_MAX_AGE_SECONDS = HOUR_MS / SECOND_MS;

/** The cookie is limited to one payment, because Android's in-app browser shares Chrome's cookies. */
function markBrowserCheckout(paymentId: string): void {
  document.cookie = `${BROWSER_CHECKOUT_COOKIE}; path=${getPaymentReturnPath(paymentId)}; max-age=${COOKIE_MAX_AGE_SECONDS}; samesite=lax; secure`;
}

export function CheckoutView({ paymentId, checkoutUrl, onClose }: CheckoutViewProps): null {
  const reportClose = useEffectEvent(onClose);

  useEffect(() => {
    // The back-forward cache restores the page with this component still mounted.
    const handlePageShow = (event: PageTransitionEvent): void => {
      if (event.persisted) reportClose();
    };
    window.addEventListener('pageshow', handlePageShow);
    markBrowserCheckout(paymentId);
    window.location.assign(checkoutUrl);
    return () => window.removeEventListener('pageshow', handlePageShow);
  }, [paymentId, checkoutUrl]);

  return null;
}
