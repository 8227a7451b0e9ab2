import { useEffect, useEffectEvent } from 'react';
import { SCAN_INTERVAL_MS } from './adapterSettings';
import type { ScannerViewProps } from './DeviceServices';

/** A capture fails transiently while the camera is reconfigured or interrupted. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/**
 * Calls scanFrame repeatedly, one call at a time, while isActive. A result that arrives after
 * deactivation is discarded.
 */
export function useScanLoop(
  scanFrame: () => Promise<string | null>,
  { isActive, onFrameDecoded, onError }: ScannerViewProps,
): void {
  const scanCurrentFrame = useEffectEvent(scanFrame);
  const reportPayload = useEffectEvent(onFrameDecoded);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive) return;
    let isCancelled = false;
    let failureCount = 0;
    let timer = setTimeout(scanNextFrame, 0);

    function scanNextFrame(): void {
      scanCurrentFrame().then(
        (payload) => {
          if (isCancelled) return;
          failureCount = 0;
          timer = setTimeout(scanNextFrame, SCAN_INTERVAL_MS);
          reportPayload(payload);
        },
        (error: Error) => {
          if (isCancelled) return;
          failureCount += 1;
          if (failureCount === MAX_CONSECUTIVE_FAILURE_COUNT) reportError(error);
          else timer = setTimeout(scanNextFrame, SCAN_INTERVAL_MS);
        },
      );
    }

    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isActive]);
}
