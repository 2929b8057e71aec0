import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, CallButton, Card, IconButton, IconText } from '../../../components';
import { useExternalLinks } from '../../../hooks/useExternalLinks';
import { ChatButton } from '../../Chat/components/ChatButton';
import { AlertResponse } from '../../Help/components/AlertResponse';
import { formatDistance } from '../formatDistance';

import { PersonHeading } from './PersonHeading';
import type { PersonProps } from './PersonRow';

export function PersonCard({ person, viewContext, onSelect }: PersonProps): ReactElement {
  const { t } = useTranslation();
  const { openDirections } = useExternalLinks();
  const { userId, fullName, phone, position, alert } = person;

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <PersonHeading person={person} viewContext={viewContext} />
        <View className="-m-3 self-start">
          <IconButton icon="close" variant="text" label={t('common.close')} onPress={() => onSelect(undefined)} />
        </View>
      </View>
      {position && (
        <View className="flex-row flex-wrap gap-x-4">
          <IconText
            icon="locate-outline"
            text={t('map.accuracy', { distance: formatDistance(t, position.accuracyM) })}
          />
          {position.via === 'bluetooth' && <IconText icon="bluetooth" text={t('map.byBluetooth')} />}
        </View>
      )}
      {alert && <AlertResponse alert={alert} />}
      <View className="flex-row items-center gap-2.5">
        {position ? (
          <Button
            variant={alert && !alert.ownAnswerStatus ? 'tonal' : 'primary'}
            size="compact"
            icon="navigate"
            label={t('common.directions')}
            onPress={() => openDirections(position)}
            className="flex-1"
          />
        ) : (
          <AppText variant="secondary" color="textMuted" className="flex-1">
            {t('map.noDirections')}
          </AppText>
        )}
        {phone ? <CallButton name={fullName} phone={phone} /> : null}
        <ChatButton tourId={viewContext.tourId} userId={userId} name={fullName} />
      </View>
    </Card>
  );
}
