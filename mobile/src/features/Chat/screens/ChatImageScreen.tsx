import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, Skeleton, SkeletonBlock } from '../../../components';
import { ErrorState } from '../../../components/states/ErrorState';
import { useSavedFile } from '../../../hooks/useSavedFile';
import type { RouteProps } from '../../../navigation/types';
import type { LocalMessage } from '../../../services/local/messageStore';
import { ImageViewer } from '../components/ImageViewer';
import { useStoredMessage } from '../hooks/chatQueries';

interface ImageLoaderProps {
  message: LocalMessage;
  imageKey: string;
  onClose: () => void;
}

function ImageLoader({ message, imageKey, onClose }: ImageLoaderProps): ReactElement {
  const { t } = useTranslation();
  const file = useSavedFile('chat', imageKey);
  if (file.status === 'saved') return <ImageViewer message={message} uri={file.uri} onClose={onClose} />;

  return (
    <Screen title={t('chat.photo.title')}>
      {file.status === 'missing' && file.error ? (
        <ErrorState error={file.error} onRetry={file.retryDownload} />
      ) : (
        <Skeleton>
          <SkeletonBlock className="h-2/3 rounded-card" />
        </Skeleton>
      )}
    </Screen>
  );
}

export function ChatImageScreen({ route, navigation }: RouteProps<'ChatImage'>): ReactElement {
  const { messageId } = route.params;
  const { t } = useTranslation();
  const message = useStoredMessage(messageId);
  if (message?.imageKey)
    return <ImageLoader message={message} imageKey={message.imageKey} onClose={navigation.goBack} />;

  return (
    <Screen title={t('chat.photo.title')}>
      <EmptyState
        icon="ban"
        tone="neutral"
        title={t('chat.deletedMessage')}
        message={t('errors.NOT_FOUND')}
        action={{ label: t('common.close'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
