import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Avatar, CallButton, Card, ListGroup, ListRow } from '../../../components';
import { useSession } from '../../../context/SessionContext';
import { useIsStackedLayout } from '../../../hooks/useIsStackedLayout';
import { useFormatters } from '../../../i18n/useFormatters';
import { ChatButton } from '../../Chat/components/ChatButton';
import { AgencyContact } from '../../Tours/components/AgencyContact';

import type { SectionProps } from './SectionProps';

export function StaffSection({ tour, content: { staff } }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const session = useSession();
  const isStacked = useIsStackedLayout();

  return (
    <>
      {staff.length === 0 && (
        <ListGroup>
          <ListRow icon="people" tone="neutral" title={t('trip.staff.empty')} subtitle={t('trip.staff.emptyHint')} />
        </ListGroup>
      )}
      {staff.map(({ userId, fullName, phone, staffRole }) => (
        <Card key={userId} className="flex-row flex-wrap items-center">
          <Avatar name={fullName} />
          <View className="flex-1">
            <AppText variant="item">{fullName}</AppText>
            <AppText variant="secondary" weight="semibold" color="primary">
              {t(`common.role.${staffRole}`)}
            </AppText>
            {phone ? (
              <AppText variant="secondary" color="textMuted" selectable>
                {formatPhone(phone)}
              </AppText>
            ) : null}
          </View>
          {userId !== session.userId && (
            <View className={clsx('flex-row justify-end gap-2', isStacked && 'w-full')}>
              {phone ? <CallButton name={fullName} phone={phone} /> : null}
              <ChatButton tourId={tour.id} userId={userId} name={fullName} />
            </View>
          )}
        </Card>
      ))}
      <AgencyContact tour={tour} />
    </>
  );
}
