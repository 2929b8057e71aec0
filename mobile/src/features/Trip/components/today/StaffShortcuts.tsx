import { hasTourPermission, type MemberTour } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Touchable, type Action, type IconName } from '../../../../components';

function Shortcut({ icon, label, onPress }: Action & { icon: IconName }): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="min-h-[52px] grow items-center justify-center rounded-input bg-primaryContainer px-1.5 py-1.5"
    >
      <Icon name={icon} size={20} color="primary" />
      <AppText variant="label" weight="semibold" color="primary" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

export function StaffShortcuts({ tour: { id: tourId, membership } }: { tour: MemberTour }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!hasTourPermission(membership, 'superviseMembers')) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      <Shortcut
        icon="megaphone"
        label={t('shortcuts.announce')}
        onPress={() => navigation.navigate('AnnouncementForm', { tourId })}
      />
      <Shortcut
        icon="calendar"
        label={t('shortcuts.editToday')}
        onPress={() => navigation.navigate('Programme', { tourId })}
      />
      <Shortcut
        icon="checkmark-done"
        label={t('shortcuts.rollCall')}
        onPress={() => navigation.navigate('RollCalls', { tourId, isStarting: true })}
      />
      <Shortcut icon="people" label={t('shortcuts.roster')} onPress={() => navigation.navigate('Roster', { tourId })} />
    </View>
  );
}
