import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { useUnreadCount } from '../../api/notifications';
import { useProfile } from '../../api/profile';
import { PushPermissionDialog } from '../../components/PushPermissionDialog';
import { usePermission } from '../../device/usePermission';
import { useStoredValue } from '../../session/useStoredValue';

const hasPromptedSchema = z.boolean();

/**
 * Offers push once per session, when a first notification shows what it is for. It waits until the
 * tabs are visible, so that it never interrupts a payment.
 */
export function PushPermissionPrompt(): ReactElement | null {
  const isFocused = useIsFocused();
  const unreadCount = useUnreadCount();
  const { contactChannel } = useProfile();
  const { status } = usePermission('push');
  const [hasPrompted, storeHasPrompted] = useStoredValue('hasExplainedPush', hasPromptedSchema);

  const isDue =
    hasPrompted === null &&
    status === 'undetermined' &&
    contactChannel === 'push' &&
    unreadCount > 0;
  return isDue && isFocused ? (
    <PushPermissionDialog onClose={() => storeHasPrompted(true)} />
  ) : null;
}
