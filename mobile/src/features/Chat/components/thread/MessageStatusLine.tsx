import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon } from '../../../../components';
import { useFormatters } from '../../../../i18n/useFormatters';
import type { ColorName } from '../../../../theme/tokens';
import { joinDetails } from '../../../../utils/joinDetails';
import type { ThreadRow } from '../../threadRows';
import { STATUS_ICONS } from '../statusIcons';

export function MessageStatusLine({ message, color }: { message: ThreadRow; color: ColorName }): ReactElement {
  const { t } = useTranslation();
  const { formatWithPattern } = useFormatters();
  const { status, sentAt, isFromEarlierDay } = message;
  const isRelayed = message.via === 'bluetooth';
  const time = formatWithPattern(sentAt, isFromEarlierDay ? 'd MMM HH:mm' : 'HH:mm');

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-1">
      {isRelayed && <Icon name="bluetooth" size={14} color={color} />}
      <AppText variant="label" color={color}>
        {joinDetails(isRelayed && t('chat.viaBluetooth'), time)}
      </AppText>
      {status !== 'received' && !message.isDeleted && (
        <View className="flex-row items-center gap-1 ps-1">
          <Icon name={STATUS_ICONS[status]} size={15} color={color} />
          <AppText variant="label" color={color}>
            {t(`chat.status.${status}`)}
          </AppText>
        </View>
      )}
    </View>
  );
}
