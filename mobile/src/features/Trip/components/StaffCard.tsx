import type { TourContent } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Avatar, Button, ButtonRow, Card } from '../../../components';
import { useSession } from '../../../context/SessionContext';
import { useExternalLinks } from '../../../hooks/useExternalLinks';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOpenDirectChat } from '../../Chat/hooks/useOpenDirectChat';

interface StaffCardProps {
  tourId: string;
  member: TourContent['staff'][number];
}

export function StaffCard({ tourId, member: { userId, fullName, phone, staffRole } }: StaffCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const { callPhone } = useExternalLinks();
  const openDirectChat = useOpenDirectChat(tourId);
  const isOwnCard = useSession().userId === userId;

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={fullName} />
        <View className="flex-1">
          <AppText variant="item">{fullName}</AppText>
          <View className="flex-row flex-wrap gap-x-2">
            <AppText variant="secondary" weight="semibold" color="primary">
              {t(`common.role.${staffRole}`)}
            </AppText>
            {phone ? (
              <AppText variant="secondary" color="textMuted" selectable>
                {formatPhone(phone)}
              </AppText>
            ) : null}
          </View>
        </View>
      </View>
      {!isOwnCard && (
        <ButtonRow>
          {phone ? (
            <Button
              size="compact"
              icon="call"
              label={t('trip.staff.call')}
              accessibilityLabel={t('common.callPerson', { name: fullName })}
              onPress={() => callPhone(phone)}
            />
          ) : null}
          <Button
            variant="tonal"
            size="compact"
            icon="chatbubble"
            label={t('trip.staff.message')}
            accessibilityLabel={t('chat.messagePerson', { name: fullName })}
            onPress={() => openDirectChat(userId)}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
