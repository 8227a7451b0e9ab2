import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api/ApiError';
import { EmptyState } from './EmptyState';

const ICON_BY_KIND = {
  offline: WifiOff,
  unreachable: CloudOff,
  not_found: SearchX,
  generic: CircleAlert,
};

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Replaces content that could not be loaded. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const code = getErrorCode(error);
  const kind =
    code === 'offline' || code === 'unreachable' || code === 'not_found' ? code : 'generic';
  return (
    <EmptyState
      icon={ICON_BY_KIND[kind]}
      title={t(`errors.titles.${kind}`)}
      message={t(`errors.codes.${code}`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
