import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, ProgressBar, TextLink } from '../../../../components';
import { useRemoteFileContentQuery } from '../../hooks/fileContentQueries';
import type { DocumentDraft } from '../../hooks/useDocumentDraft';

function Thumbnail({ uri }: { uri: string }): ReactElement {
  return <Image source={{ uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />;
}

function RemoteThumbnail({ imageKey }: { imageKey: string }): ReactElement | null {
  const { data: base64 } = useRemoteFileContentQuery(imageKey);
  return base64 ? <Thumbnail uri={`data:image/jpeg;base64,${base64}`} /> : null;
}

export function PhotoCard({ draft, onRetake }: { draft: DocumentDraft; onRetake: () => void }): ReactElement {
  const { t } = useTranslation();
  const { form, photoUri, previousImageKey, uploadProgress } = draft;
  const photoState = photoUri || previousImageKey ? 'attached' : 'missing';

  return (
    <Card isPadded={false} className="gap-3 p-3">
      <View className="flex-row flex-wrap items-center justify-end gap-3">
        <View className="h-[68px] w-24 items-center justify-center overflow-hidden rounded-lg bg-surfaceVariant">
          <Icon name="image-outline" size={28} color="textMuted" />
          {photoUri ? (
            <Thumbnail uri={photoUri} />
          ) : (
            previousImageKey && <RemoteThumbnail imageKey={previousImageKey} />
          )}
        </View>
        <View className="min-w-28 flex-1">
          <AppText variant="item">{t(`documents.photo.${photoState}.title`)}</AppText>
          <AppText variant="secondary" color="textMuted">
            {t(`documents.photo.${photoState}.hint`)}
          </AppText>
        </View>
        {!form.isSubmitting && <TextLink label={t(`documents.photo.${photoState}.action`)} onPress={onRetake} />}
      </View>
      {uploadProgress !== null && <ProgressBar fraction={uploadProgress} label={t('documents.uploading')} />}
    </Card>
  );
}
