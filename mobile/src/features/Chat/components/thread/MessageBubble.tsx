import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconText, Touchable } from '../../../../components';
import type { ColorName } from '../../../../theme/tokens';
import { getSenderLabel } from '../../chatLabels';
import type { ThreadRow } from '../../threadRows';

import { MessageImage } from './MessageImage';
import { MessageStatusLine } from './MessageStatusLine';

const OWN_APPEARANCE = {
  className: 'border-primary bg-primary',
  color: 'onPrimary',
  statusColor: 'onPrimary',
} as const;

const APPEARANCES = {
  sent: OWN_APPEARANCE,
  queued: OWN_APPEARANCE,
  failed: { className: 'border-errorContainer bg-errorContainer', color: 'text', statusColor: 'error' },
  received: { className: 'border-divider bg-surface', color: 'text', statusColor: 'textMuted' },
  deleted: { className: 'border-divider bg-surfaceVariant', color: 'textMuted', statusColor: 'textMuted' },
} satisfies Record<string, { className: string; color: ColorName; statusColor: ColorName }>;

// Not classes: Android applies `rounded-es-*` to the opposite corner.
const RECEIVED_CORNER_STYLE = { borderBottomStartRadius: 6 };
const OWN_CORNER_STYLE = { borderBottomEndRadius: 6 };

interface MessageBubbleProps {
  message: ThreadRow;
  showsSender: boolean;
  onLongPress: () => void;
}

export function MessageBubble({ message, showsSender, onLongPress }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, text, imageKey, hasImage, isDeleted, status } = message;
  const { className, color, statusColor } = APPEARANCES[isDeleted ? 'deleted' : status];

  return (
    <Touchable
      disabled={text === '' && imageKey === null}
      accessibilityActions={[{ name: 'longpress', label: t('chat.options') }]}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      onPress={imageKey ? () => navigation.navigate('ChatImage', { messageId: id }) : undefined}
      className={clsx(
        'max-w-[84%] rounded-card border p-1',
        status === 'received' ? 'self-start' : 'self-end',
        hasImage && 'w-72',
        className,
      )}
      style={status === 'received' ? RECEIVED_CORNER_STYLE : OWN_CORNER_STYLE}
    >
      {showsSender && (
        <AppText
          variant="secondary"
          weight="semibold"
          color="primary"
          className={clsx('px-2.5 pt-1.5', hasImage ? 'pb-1.5' : '-mb-1.5')}
        >
          {getSenderLabel(t, message)}
        </AppText>
      )}
      {hasImage && <MessageImage messageId={id} imageKey={imageKey} />}
      <View className="gap-0.5 px-2.5 pb-1 pt-1.5">
        {isDeleted && <IconText icon="ban" text={t('chat.deletedMessage')} />}
        {text !== '' && (
          <AppText variant="item" weight="regular" color={color} direction="auto">
            {text}
          </AppText>
        )}
        <MessageStatusLine message={message} color={statusColor} />
      </View>
    </Touchable>
  );
}
