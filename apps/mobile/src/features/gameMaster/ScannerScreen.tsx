import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../../device/useDeviceServices';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createThemedStyles, FixedColorScheme, radius, spacing, useTheme } from '../../ui/theme';
import { useToast } from '../../ui/Toast';
import { CameraView } from './CameraView';
import { FullScreenMessage } from './FullScreenMessage';
import { ScanResult } from './ScanResult';
import { useTicketScan } from './useTicketScan';

function PendingOverlay(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.overlay}>
      <View role="status" style={styles.panel}>
        <ActivityIndicator aria-hidden size="large" color={colors.accentText} />
        <Text variant="heading" align="center">
          {t('gameMaster.scanner.checking')}
        </Text>
      </View>
    </View>
  );
}

export function ScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const { scanImageFile } = useDeviceServices().qrScanner;
  const showToast = useToast();
  const translateError = useErrorTranslator();
  const scan = useTicketScan();

  async function scanImage(): Promise<void> {
    try {
      const image = await scanImageFile?.();
      if (image?.payload) scan.submitPayload(image.payload);
      else if (image) showToast(t('gameMaster.scanner.noCodeInImage'));
    } catch {
      showToast(t('errors.codes.invalid_image'));
    }
  }

  const scanImageButton = scanImageFile && (
    <Button
      variant="secondary"
      icon={ImageIcon}
      label={t('gameMaster.scanner.scanImage')}
      isDisabled={scan.isPending}
      onPress={scanImage}
    />
  );

  return (
    <>
      <Screen title={t('gameMaster.scanner.title')} footer={scanImageButton}>
        <CameraView isActive={scan.isIdle} onFrameDecoded={scan.handleFrame} />
      </Screen>
      {scan.isPending && <PendingOverlay />}
      <FixedColorScheme value="dark">
        {scan.result && <ScanResult result={scan.result} onDismiss={scan.dismissScan} />}
        {scan.error && (
          <FullScreenMessage
            color="textMuted"
            icon={CloudOff}
            title={t('gameMaster.scanner.requestFailed')}
            message={translateError(scan.error)}
            onClose={scan.dismissScan}
            actions={
              <>
                <Button label={t('common.retry')} onPress={scan.retryScan} />
                <Button variant="text" label={t('common.close')} onPress={scan.dismissScan} />
              </>
            }
          />
        )}
      </FixedColorScheme>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: spacing.xxl,
    pointerEvents: 'none',
    backgroundColor: colors.scrim,
  },
  panel: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
