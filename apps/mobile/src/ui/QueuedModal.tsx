import { Mutex } from 'async-mutex';
import { useEffect, useState, type ReactElement } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';

/** Exceeds UIKit's dismissal animation, whose end an unmounted Modal does not report. */
const DISMISSAL_DELAY_MS = Platform.OS === 'ios' ? 600 : 0;

const presentationMutex = new Mutex();

/**
 * A Modal that appears once every earlier one has been dismissed, so it must not contain another.
 * iOS refuses to present a second modal, and React Native does not try again.
 */
export function QueuedModal(modalProps: ModalProps): ReactElement | null {
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    const pendingLock = presentationMutex.acquire();
    void pendingLock.then(() => setIsPresented(true));
    return () =>
      void pendingLock.then((releaseLock) => setTimeout(releaseLock, DISMISSAL_DELAY_MS));
  }, []);

  if (!isPresented) return null;
  return <Modal transparent statusBarTranslucent navigationBarTranslucent {...modalProps} />;
}
