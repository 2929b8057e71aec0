import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, ProgressBar } from '../../../../components';
import { useSession } from '../../../../context/SessionContext';
import { useSavedFile } from '../../../../hooks/useSavedFile';
import { getQueuedImageName } from '../../../../services/chat/imageMessageKind';
import { useUploadProgress } from '../../hooks/chatQueries';

interface ImageFrameProps {
  uri: string | null;
  /** Null when no transfer is in progress. */
  progress: number | null;
  progressLabel: string;
  hasFailed?: boolean;
}

function ImageFrame({ uri, progress, progressLabel, hasFailed }: ImageFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-52 items-center justify-center gap-2 overflow-hidden rounded-input bg-surfaceVariant p-4">
      {uri ? (
        // A disk cache would keep a copy after the message is deleted.
        <Image
          accessible
          accessibilityLabel={t('chat.photo.title')}
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={hasFailed ? 'cloud-download-outline' : 'image-outline'} size={36} color="textMuted" />
      )}
      {hasFailed && (
        <AppText variant="secondary" color="textMuted" align="center">
          {t('chat.photo.notDownloaded')}
        </AppText>
      )}
      {progress !== null && (
        <View className="absolute inset-x-3 bottom-3 rounded-full bg-surface p-1.5">
          <ProgressBar fraction={progress} label={progressLabel} />
        </View>
      )}
    </View>
  );
}

function QueuedImage({ messageId }: { messageId: string }): ReactElement {
  const { t } = useTranslation();
  const uri = useSession().files.findFile('outbox', getQueuedImageName(messageId));
  return <ImageFrame uri={uri} progress={useUploadProgress(messageId)} progressLabel={t('chat.photo.uploading')} />;
}

function StoredImage({ imageKey }: { imageKey: string }): ReactElement {
  const { t } = useTranslation();
  const file = useSavedFile('chat', imageKey);
  return (
    <ImageFrame
      uri={file.status === 'saved' ? file.uri : null}
      progress={file.status === 'downloading' ? file.progress : null}
      progressLabel={t('chat.photo.downloading')}
      hasFailed={file.status === 'missing' && file.error !== null}
    />
  );
}

export function MessageImage({ messageId, imageKey }: { messageId: string; imageKey: string | null }): ReactElement {
  return imageKey ? <StoredImage imageKey={imageKey} /> : <QueuedImage messageId={messageId} />;
}
