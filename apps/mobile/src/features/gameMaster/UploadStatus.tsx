import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isClientError } from '../../api/ApiError';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { spacing } from '../../ui/theme';
import type { Upload } from './createUploadQueue';
import { useUploadQueue } from './UploadQueueProvider';

export function UploadStatus({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation();
  const translateError = useErrorTranslator();
  const { startUpload, removeUpload } = useUploadQueue();
  const [isDiscardDialogVisible, setIsDiscardDialogVisible] = useState(false);
  const { hasFailed, error } = upload;

  return (
    <View style={styles.container}>
      {hasFailed && (
        <Banner
          tone="danger"
          icon={CloudOff}
          title={t('gameMaster.photo.uploadFailed')}
          message={
            isClientError(error) ? translateError(error) : t('gameMaster.photo.keptOnDevice')
          }
        />
      )}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t(hasFailed ? 'common.retry' : 'gameMaster.photo.uploading')}
          isLoading={!hasFailed}
          onPress={() => startUpload(upload)}
          style={styles.retryButton}
        />
        {hasFailed && (
          <Button
            variant="text"
            label={t('gameMaster.photo.discard')}
            onPress={() => setIsDiscardDialogVisible(true)}
          />
        )}
      </View>
      <ConfirmationDialog
        isVisible={isDiscardDialogVisible}
        isDestructive
        title={t('gameMaster.photo.discardTitle')}
        message={t('gameMaster.photo.discardMessage')}
        confirmLabel={t('gameMaster.photo.discard')}
        onConfirm={() => removeUpload(upload)}
        onCancel={() => setIsDiscardDialogVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  retryButton: { flexGrow: 1, flexShrink: 1 },
});
