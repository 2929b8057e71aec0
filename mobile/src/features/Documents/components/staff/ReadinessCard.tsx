import { getPassportState, type SharedFile, type SharedFileKind, type TravellerReadiness } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Icon, Touchable, type BadgeAppearance } from '../../../../components';
import { TONES } from '../../../../theme/tones';
import { STATE_BADGES } from '../../appearance';
import { getPartyText, getTravellerName } from '../../travellerText';

interface RequirementTileProps extends BadgeAppearance {
  label: string;
  stateText: string;
  onPress: (() => void) | undefined;
}

function RequirementTile({ label, stateText, tone, icon, onPress }: RequirementTileProps): ReactElement {
  const { color, className } = TONES[tone];
  return (
    <Touchable
      aria-label={`${label}, ${stateText}`}
      disabled={!onPress}
      onPress={onPress}
      className={clsx('min-h-12 min-w-[26%] max-w-full grow rounded-tile px-2 py-1.5', className)}
    >
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      <View className="flex-row items-center gap-1">
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="secondary" weight="semibold" color={color} className="shrink">
          {stateText}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ReadinessCardProps {
  traveller: TravellerReadiness;
  sharedFiles: SharedFile[];
}

/** A tile opens what the traveller has. The tile of a missing visa or ticket opens the form that shares one. */
export function ReadinessCard({ traveller, sharedFiles }: ReadinessCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: travellerId, tourId } = traveller;
  const passportState = getPassportState(traveller);
  const sharedTile = { ...STATE_BADGES.approved, stateText: t('documents.readiness.shared') };
  const missingTile = { tone: 'warning', icon: 'add-circle', stateText: t('documents.readiness.missing') } as const;

  function openPassport(): void {
    navigation.navigate('DocumentDetail', { tourId, travellerId, type: 'passport' });
  }

  function openOrShareFile(kind: SharedFileKind): void {
    const candidates = sharedFiles.filter((file) => file.kind === kind);
    const sharedFile =
      candidates.find((file) => file.travellerId === travellerId) ??
      candidates.find((file) => file.travellerId === null);
    if (sharedFile) navigation.navigate('SharedFileViewer', { tourId, sharedFileId: sharedFile.id });
    else navigation.navigate('SharedFileForm', { tourId, travellerId, kind });
  }

  return (
    <Card isPadded={false} className="gap-2 p-3">
      <View className="flex-row flex-wrap items-baseline gap-x-2 px-1">
        <AppText variant="item" className="shrink">
          {getTravellerName(t, traveller)}
        </AppText>
        <AppText variant="secondary" color="textMuted" className="shrink">
          {getPartyText(t, traveller)}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <RequirementTile
          {...STATE_BADGES[passportState]}
          label={t('documents.type.passport')}
          stateText={t(`documents.state.${passportState}`)}
          onPress={passportState === 'missing' ? undefined : openPassport}
        />
        <RequirementTile
          {...(traveller.hasVisa ? sharedTile : missingTile)}
          label={t('documents.kind.visa')}
          onPress={() => openOrShareFile('visa')}
        />
        <RequirementTile
          {...(traveller.hasTicket ? sharedTile : missingTile)}
          label={t('documents.kind.ticket')}
          onPress={() => openOrShareFile('ticket')}
        />
      </View>
    </Card>
  );
}
