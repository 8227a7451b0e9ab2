import { MIN_SHARE_COUNT, type Room } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { Stepper } from '../../ui/Stepper';
import type { GroupQuote } from './calculateQuote';

interface ShareCountStepperProps {
  room: Room;
  group: GroupQuote;
  isDisabled: boolean;
  onChange: (shareCount: number) => void;
}

export function ShareCountStepper({
  room,
  group,
  isDisabled,
  onChange,
}: ShareCountStepperProps): ReactElement {
  const { t } = useTranslation();
  const deadline = formatDateTime(
    group.deadline,
    room.venue.timeZone,
    useLanguage(),
    'longDateTime',
  );
  return (
    <Stepper
      label={t('booking.shares')}
      description={t('booking.payBy', { deadline })}
      value={group.shareCount}
      min={MIN_SHARE_COUNT}
      max={room.maxPlayers}
      isDisabled={isDisabled}
      onChange={onChange}
    />
  );
}
