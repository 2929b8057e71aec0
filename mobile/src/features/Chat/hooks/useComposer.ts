import { countCodePoints, LIMITS } from '@qafila/domain';
import { useEffect, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { useAppMutation } from '../../../hooks/useAppMutation';
import type { TextMessagePayload } from '../../../services/chat/textMessageKind';
import { enqueueImageMessage, enqueueTextMessage } from '../../../services/chat/unsentMessages';
import { pickImage } from '../../../services/files/pickFiles';

import { useDraftText } from './useDraftText';

/** Sharp on a phone's screen, at a few hundred kilobytes of roaming data. */
const MAX_IMAGE_DIMENSION = 1600;

interface Composer {
  text: string;
  imageUri: string | null;
  /** The number of characters over the limit, or 0. */
  excessCount: number;
  canSend: boolean;
  isPickingImage: boolean;
  setText: (text: string) => void;
  attachImage: () => void;
  removeImage: () => void;
  sendMessage: () => void;
}

export function useComposer(tourId: string, conversationId: string, onEnqueued: () => void): Composer {
  const services = useServices();
  const session = useSession();
  const [text, setText] = useDraftText(conversationId);
  const [imageUri, setImageUri] = useState<string | null>(null);
  const messageText = text.trim();
  const excessCount = Math.max(0, countCodePoints(messageText) - LIMITS.bodyLength);

  const pickMutation = useAppMutation({ mutationFn: () => pickImage(services, MAX_IMAGE_DIMENSION) });
  const imageMutation = useAppMutation({
    mutationFn: (uri: string) => enqueueImageMessage(session, tourId, createPayload(), uri),
  });

  useEffect(() => {
    if (imageUri) return () => services.fileSystem.deleteFile(imageUri);
  }, [imageUri, services]);

  function createPayload(): TextMessagePayload {
    return { id: services.generateUuid(), conversationId, text: messageText, sentAt: new Date().toISOString() };
  }

  function resetComposer(): void {
    setText('');
    setImageUri(null);
    onEnqueued();
  }

  return {
    text,
    imageUri,
    excessCount,
    canSend: (messageText !== '' || imageUri !== null) && excessCount === 0,
    isPickingImage: pickMutation.isPending,
    setText,
    attachImage: () => pickMutation.mutate(undefined, (image) => image && setImageUri(image.uri)),
    removeImage: () => setImageUri(null),
    sendMessage() {
      if (imageUri) return imageMutation.mutate(imageUri, resetComposer);
      enqueueTextMessage(session, tourId, createPayload());
      resetComposer();
    },
  };
}
