import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks message on phones, whose screen readers do not announce the alert and status roles. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
