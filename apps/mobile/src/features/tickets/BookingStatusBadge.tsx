import type { BookingStatus } from '@escape-room/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import type { Tone } from '../../ui/theme';

const TONE_BY_STATUS: Record<BookingStatus, Tone> = {
  pending_payment: 'accent',
  confirmed: 'success',
  checked_in: 'success',
  completed: 'neutral',
  cancelled: 'danger',
  expired: 'neutral',
};

export function BookingStatusBadge({ status }: { status: BookingStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={TONE_BY_STATUS[status]} label={t(`tickets.statuses.${status}`)} />;
}
