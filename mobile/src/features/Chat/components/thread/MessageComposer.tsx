import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton } from '../../../../components';
import { useInputStyle } from '../../../../components/forms/useInputStyle';
import type { LocalConversation } from '../../../../services/local/conversationStore';
import { useTheme } from '../../../../theme/ThemeProvider';
import { RADII } from '../../../../theme/tokens';
import { useComposer } from '../../hooks/useComposer';

const THUMBNAIL_STYLE = { width: 64, height: 64, borderRadius: RADII.tile };

interface MessageComposerProps {
  conversation: LocalConversation;
  onEnqueued: () => void;
}

/** Holds the draft itself, so that a keystroke re-renders nothing above it. */
export function MessageComposer({ conversation, onEnqueued }: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const composer = useComposer(conversation.tourId, conversation.id, onEnqueued);
  const inputStyle = useInputStyle(composer.text);

  return (
    <View
      className="gap-2.5 border-t border-divider bg-surface px-3.5 pt-3"
      style={{ paddingBottom: insets.bottom + 10 }}
    >
      {composer.imageUri !== null && (
        <View className="flex-row items-center gap-3 rounded-card bg-surfaceVariant p-2">
          <Image source={{ uri: composer.imageUri }} cachePolicy="none" style={THUMBNAIL_STYLE} />
          <AppText weight="semibold" className="flex-1">
            {t('chat.photo.ready')}
          </AppText>
          <IconButton icon="close" label={t('chat.photo.remove')} onPress={composer.removeImage} />
        </View>
      )}
      {composer.excessCount > 0 && (
        <AppText aria-live="polite" variant="secondary" color="error" align="center">
          {t('chat.tooLong', { count: composer.excessCount })}
        </AppText>
      )}
      <View className="flex-row items-end gap-2">
        <IconButton
          icon="image-outline"
          label={t('chat.photo.add')}
          isDisabled={composer.isPickingImage}
          onPress={composer.attachImage}
        />
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={composer.imageUri ? t('chat.photo.caption') : t('chat.message')}
          placeholderTextColor={colors.textMuted}
          value={composer.text}
          onChangeText={composer.setText}
          className="max-h-36 min-h-12 min-w-0 flex-1 rounded-3xl bg-surfaceVariant px-4 py-3"
          style={inputStyle}
        />
        <IconButton
          icon="send"
          variant="primary"
          label={t('chat.send')}
          isDisabled={!composer.canSend}
          onPress={composer.sendMessage}
        />
      </View>
    </View>
  );
}
