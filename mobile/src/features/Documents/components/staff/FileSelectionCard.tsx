import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow, Card, ListRow, ProgressBar } from '../../../../components';
import type { FileSelection } from '../../hooks/useFileSelection';

interface FileSelectionCardProps extends FileSelection {
  uploadProgress: number | null;
}

export function FileSelectionCard({
  selectedFile,
  pickFileMutation,
  pickPhotoMutation,
  uploadProgress,
}: FileSelectionCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isPadded={false}>
      <ListRow
        icon={selectedFile ? 'checkmark-circle' : 'attach'}
        tone={selectedFile ? 'success' : 'neutral'}
        title={selectedFile?.name ?? t('documents.share.noFile')}
        subtitle={selectedFile ? t('documents.share.fileReady') : t('documents.share.fileHint')}
      />
      <View className="px-4 pb-4">
        {uploadProgress === null ? (
          <ButtonRow>
            <Button
              variant="tonal"
              size="compact"
              label={t('documents.share.chooseFile')}
              isLoading={pickFileMutation.isPending}
              onPress={pickFileMutation.mutate}
            />
            <Button
              variant="tonal"
              size="compact"
              label={t('documents.choosePhoto')}
              isLoading={pickPhotoMutation.isPending}
              onPress={pickPhotoMutation.mutate}
            />
          </ButtonRow>
        ) : (
          <ProgressBar fraction={uploadProgress} label={t('documents.uploading')} />
        )}
      </View>
    </Card>
  );
}
