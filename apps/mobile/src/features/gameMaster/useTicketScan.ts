import { SECOND_MS, type CheckInResult } from '@escape-room/contract';
import { useRef } from 'react';
import { v4 as generateUuid } from 'uuid';
import type { ApiError } from '../../api/ApiError';
import { useCheckIn } from '../../api/gameMaster';

/** After its result is dismissed, a ticket is usually still in front of the camera. */
const RESCAN_DELAY_MS = 3 * SECOND_MS;

interface TicketScan {
  isIdle: boolean;
  isPending: boolean;
  result: CheckInResult | undefined;
  error: ApiError | null;
  submitPayload: (qrPayload: string) => void;
  handleFrame: (qrPayload: string | null) => void;
  /** Repeats the failed request with its Idempotency-Key. */
  retryScan: () => void;
  dismissScan: () => void;
}

/** A scan lasts from its request until dismissScan, and no other starts meanwhile. */
export function useTicketScan(): TicketScan {
  const { data, error, variables, isIdle, isPending, mutate, reset } = useCheckIn();
  // A ref, because the next frame can arrive before the mutation's state has been rendered.
  const hasActiveScanRef = useRef(false);
  const rescanTimesRef = useRef(new Map<string | undefined, number>());
  // The API refuses a payload that is blank or binary, which no ticket has.
  const isPayloadInvalid = error?.code === 'invalid_input';

  function submitPayload(qrPayload: string): void {
    if (hasActiveScanRef.current) return;
    hasActiveScanRef.current = true;
    mutate({ body: { qrPayload }, idempotencyKey: generateUuid() });
  }

  return {
    isIdle,
    isPending,
    result: isPayloadInvalid ? { checkInStatus: 'unknown_code' } : data,
    error: isPayloadInvalid ? null : error,
    submitPayload,
    handleFrame: (qrPayload) => {
      if (qrPayload === null || Date.now() < (rescanTimesRef.current.get(qrPayload) ?? 0)) return;
      submitPayload(qrPayload);
    },
    retryScan: () => {
      if (variables) mutate(variables);
    },
    dismissScan: () => {
      rescanTimesRef.current.set(variables?.body.qrPayload, Date.now() + RESCAN_DELAY_MS);
      hasActiveScanRef.current = false;
      reset();
    },
  };
}
