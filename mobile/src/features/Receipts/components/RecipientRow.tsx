import type { RosterParty } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, CallButton, ListGroup, ListRow } from '../../../components';
import { joinDetails } from '../../../utils/joinDetails';
import { ChatButton } from '../../Chat/components/ChatButton';

export function RecipientRow({ tourId, party }: { tourId: string; party: RosterParty }): ReactElement {
  const { t } = useTranslation();
  const { userId, fullName, phone, travellers } = party;

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={fullName} />}
        title={fullName}
        subtitle={joinDetails(t('roster.travellerCount', { count: travellers.length }), !phone && t('roster.noPhone'))}
        trailing={
          phone ? (
            <CallButton name={fullName} phone={phone} />
          ) : (
            <ChatButton tourId={tourId} userId={userId} name={fullName} />
          )
        }
      />
    </ListGroup>
  );
}
