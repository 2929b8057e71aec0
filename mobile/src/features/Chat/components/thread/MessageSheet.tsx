import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, ListGroup, ListRow, Sheet } from '../../../../components';
import { useConfirm } from '../../../../context/ConfirmContext';
import { useServices } from '../../../../context/ServicesContext';
import { useAppMutation } from '../../../../hooks/useAppMutation';
import { getSenderLabel } from '../../chatLabels';
import { useDeleteMessageMutation } from '../../hooks/chatMutations';
import type { ThreadMessage } from '../../threadRows';

interface MessageSheetProps {
  message: ThreadMessage;
  canModerate: boolean;
  onClose: () => void;
}

export function MessageSheet({ message, canModerate, onClose }: MessageSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { copyText } = useServices();
  const requestConfirmation = useConfirm();
  const { id, text, imageKey, status } = message;
  const isStored = status === 'sent' || status === 'received';

  const copyMutation = useAppMutation({ mutationFn: copyText, getSuccessMessage: () => t('chat.copied') });
  const deleteMutation = useDeleteMessageMutation();

  function openImage(): void {
    onClose();
    navigation.navigate('ChatImage', { messageId: id });
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.delete.title'),
      message: t('chat.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id, onClose);
  }

  return (
    <Sheet title={getSenderLabel(t, message)} onClose={onClose}>
      {text !== '' && (
        <AppText color="textMuted" direction="auto" numberOfLines={3}>
          {text}
        </AppText>
      )}
      <ListGroup>
        {imageKey !== null && <ListRow icon="expand" title={t('chat.photo.open')} onPress={openImage} />}
        {text !== '' && (
          <ListRow icon="copy" title={t('chat.copy')} onPress={() => copyMutation.mutate(text, onClose)} />
        )}
        {canModerate && isStored && (
          <ListRow icon="trash" tone="error" title={t('chat.delete.action')} onPress={handleDelete} />
        )}
      </ListGroup>
    </Sheet>
  );
}
