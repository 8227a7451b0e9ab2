import { PAYMENT_POLLING_TIMEOUT_MS } from '@escape-room/contract';
import { useEffect, useState } from 'react';

export function usePollingPeriod(): { isPolling: boolean; restartPolling: () => void } {
  const [periodIndex, setPeriodIndex] = useState(0);
  const [endedPeriodIndex, setEndedPeriodIndex] = useState<number | null>(null);

  useEffect(() => {
    const timeout = setTimeout(() => setEndedPeriodIndex(periodIndex), PAYMENT_POLLING_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [periodIndex]);

  return {
    isPolling: endedPeriodIndex !== periodIndex,
    restartPolling: () => setPeriodIndex((index) => index + 1),
  };
}
