import { useIsFocused } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScannerViewProps } from '../../device/DeviceServices';
import { useDeviceServices } from '../../device/useDeviceServices';
import { usePermission } from '../../device/usePermission';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { Text } from '../../ui/Text';
import { createThemedStyles, radius, spacing } from '../../ui/theme';

/** Shows the camera preview, or what prevents it. */
export function CameraView(props: Omit<ScannerViewProps, 'onError'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { qrScanner, linkOpener } = useDeviceServices();
  const { status, requestPermission } = usePermission('qrScanner');
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  const { openSettings } = linkOpener;

  if (!status) return <LoadingState />;
  if (status === 'undetermined') {
    return (
      <EmptyState
        icon={Camera}
        tone="accent"
        title={t('gameMaster.camera.explanationTitle')}
        message={t('gameMaster.camera.explanation')}
        action={{ label: t('common.continue'), onPress: requestPermission }}
      />
    );
  }
  if (status === 'denied') {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('gameMaster.camera.deniedTitle')}
        message={t(`gameMaster.camera.${openSettings ? 'allowInSettings' : 'allowInBrowser'}`)}
        action={{
          label: t(openSettings ? 'common.openSettings' : 'common.retry'),
          onPress: openSettings ?? requestPermission,
        }}
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('gameMaster.camera.failedTitle')}
        message={t('gameMaster.camera.failedMessage')}
        action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View style={styles.preview}>
      {isFocused && <qrScanner.ScannerView {...props} onError={() => setHasFailed(true)} />}
      <View style={styles.viewfinder} />
      <View style={styles.hint}>
        <Text color="onScrim" align="center">
          {t('gameMaster.scanner.hint')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radius.picture,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  viewfinder: {
    width: '80%',
    aspectRatio: 1,
    borderWidth: spacing.xs,
    borderRadius: radius.sheet,
    borderColor: colors.accent,
  },
  hint: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.md,
    backgroundColor: colors.scrim,
  },
}));
