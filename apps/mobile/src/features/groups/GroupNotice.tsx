import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';

const TONE_BY_NOTICE = {
  paid: 'success',
  confirmed: 'success',
  allClaimed: 'accent',
  funded: 'neutral',
  closed: 'neutral',
  cancelled: 'neutral',
  expired: 'neutral',
} as const;

export function GroupNotice({ notice }: { notice: keyof typeof TONE_BY_NOTICE }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone={TONE_BY_NOTICE[notice]}
      title={t(`groups.notices.${notice}.title`)}
      message={t(`groups.notices.${notice}.message`)}
    />
  );
}
