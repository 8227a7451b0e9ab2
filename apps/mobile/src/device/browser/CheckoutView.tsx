import { useEffect, useEffectEvent } from 'react';
import type { CheckoutViewProps } from '../DeviceServices';

export function CheckoutView({ checkoutUrl, onClose }: CheckoutViewProps): null {
  const reportClose = useEffectEvent(onClose);

  useEffect(() => {
    // The back-forward cache restores the page with this component still mounted.
    const handlePageShow = (event: PageTransitionEvent): void => {
      if (event.persisted) reportClose();
    };
    window.addEventListener('pageshow', handlePageShow);
    window.location.assign(checkoutUrl);
    return () => window.removeEventListener('pageshow', handlePageShow);
  }, [checkoutUrl]);

  return null;
}
