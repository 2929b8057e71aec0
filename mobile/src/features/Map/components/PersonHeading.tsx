import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Avatar } from '../../../components';
import type { Tone } from '../../../theme/tones';
import { usePersonText } from '../hooks/usePersonText';
import type { MapPerson, PersonStatus } from '../mapPeople';

import type { PeopleViewContext } from './PeopleViewProps';

const STATUS_TONES: Record<PersonStatus, Tone> = {
  needsHelp: 'error',
  recent: 'primary',
  stale: 'neutral',
  notSharing: 'neutral',
};

/** The avatar and text of a person, for a horizontal container. */
export function PersonHeading({
  person,
  viewContext,
}: {
  person: MapPerson;
  viewContext: PeopleViewContext;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRoleAndDistance, formatLastSeen } = usePersonText();
  const { fullName, status, alert } = person;
  const isRecent = status === 'recent';

  return (
    <>
      <Avatar name={fullName} tone={STATUS_TONES[status]} />
      <View className="flex-1">
        <AppText variant="item" color={alert ? 'error' : 'text'}>
          {alert ? t('help.needsHelp', { name: fullName }) : fullName}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {`${formatRoleAndDistance(person, viewContext.ownPosition)} · `}
          <AppText
            variant="secondary"
            weight={isRecent ? 'semibold' : 'regular'}
            color={isRecent ? 'success' : 'textMuted'}
          >
            {formatLastSeen(person, viewContext.now)}
          </AppText>
        </AppText>
      </View>
    </>
  );
}
