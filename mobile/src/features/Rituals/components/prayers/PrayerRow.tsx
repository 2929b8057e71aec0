import type { RitualContent } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components';
import { useSession } from '../../../../context/SessionContext';
import { useObservable } from '../../../../hooks/useObservable';
import { joinDetails } from '../../../../utils/joinDetails';

interface AudioPrayerRowProps {
  title: string;
  audioKey: string;
  onPress: () => void;
}

function AudioPrayerRow({ title, audioKey, onPress }: AudioPrayerRowProps): ReactElement {
  const { t } = useTranslation();
  const { status } = useObservable(useSession().files.observeFile('audio', audioKey));
  const subtitle = joinDetails(t('rituals.prayers.withAudio'), t(`rituals.prayers.audioStatus.${status}`));
  return <ListRow icon="headset" title={title} subtitle={subtitle} onPress={onPress} />;
}

/** Opens the reader. */
export function PrayerRow({ ritual }: { ritual: RitualContent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openReader = (): void => navigation.navigate('PrayerReader', { tourId: ritual.tourId, ritualId: ritual.id });

  if (ritual.audioKey) return <AudioPrayerRow title={ritual.title} audioKey={ritual.audioKey} onPress={openReader} />;
  return <ListRow icon="book" title={ritual.title} subtitle={t('rituals.prayers.textOnly')} onPress={openReader} />;
}
