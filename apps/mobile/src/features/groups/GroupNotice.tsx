import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';

const TONE_BY_NOTICE = {
  paid: 'success',
  confirmed: 'success',
  allClaimed: 'accent',
  reserved: 'neutral',
  funded: 'neutral',
  closed: 'neutral',
  cancelled: 'neutral',
  expired: 'neutral',
} as const;

export type Notice = keyof typeof TONE_BY_NOTICE;

export function GroupNotice({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone={TONE_BY_NOTICE[notice]}
      title={t(`groups.notices.${notice}.title`)}
      message={t(`groups.notices.${notice}.message`)}
    />
  );
}
