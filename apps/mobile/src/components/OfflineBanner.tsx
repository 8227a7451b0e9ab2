import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isClientError } from '../api/ApiError';
import { useIsOnline } from '../api/useIsOnline';
import { useErrorTranslator } from '../i18n/useErrorTranslator';
import { Banner } from '../ui/Banner';
import { SCREEN_GUTTER } from '../ui/theme';

interface OfflineBannerProps {
  /** The screen's main query. If it has data but its refresh failed, the banner offers a retry. */
  query?: { data: unknown; error: Error | null; refetch: () => Promise<unknown> };
}

/** For the `banner` prop of Screen. Renders nothing while the content is up to date. */
export function OfflineBanner({ query }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const translateError = useErrorTranslator();
  const isOnline = useIsOnline();
  if (query && query.data === undefined) return null;
  if (!isOnline)
    return <Banner icon={WifiOff} message={t('common.offlineBanner')} style={styles.banner} />;
  if (!query?.error) return null;
  return (
    <Banner
      icon={CloudOff}
      message={
        isClientError(query.error) ? translateError(query.error) : t('common.unreachableBanner')
      }
      action={{ label: t('common.retry'), onPress: query.refetch }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: 0, paddingHorizontal: SCREEN_GUTTER } });
