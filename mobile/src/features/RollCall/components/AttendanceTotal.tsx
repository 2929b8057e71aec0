import type { RosterParty } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, HeroCard, Icon } from '../../../components';
import { useObservable } from '../../../hooks/useObservable';
import { countAttendance } from '../countAttendance';
import type { Attendance } from '../hooks/useAttendance';

interface AttendanceTotalProps {
  attendance: Attendance;
  parties: RosterParty[];
  onShowMissingFirst: () => void;
}

export function AttendanceTotal({ attendance, parties, onShowMissingFirst }: AttendanceTotalProps): ReactElement {
  const { t } = useTranslation();
  const { presentCount, missingCount, totalCount } = countAttendance(parties, useObservable(attendance.presentIds));
  const isComplete = missingCount === 0;
  const presentPercent = isComplete ? 100 : (presentCount / totalCount) * 100;

  return (
    <HeroCard className="gap-3 px-5 py-[18px]">
      <View className="flex-row items-center gap-3">
        <View accessible aria-live="polite" className="flex-1">
          <AppText variant="title" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
            {t('rollCall.total', { presentCount, totalCount })}
          </AppText>
          <AppText weight="semibold" color="onHeroAccent">
            {isComplete ? t('rollCall.complete') : t('rollCall.missingCount', { total: missingCount })}
          </AppText>
        </View>
        {isComplete ? (
          <View className="size-12 items-center justify-center rounded-full bg-successContainer">
            <Icon name="checkmark-done" size={26} color="success" />
          </View>
        ) : (
          <Button
            variant="onHero"
            size="compact"
            label={t('rollCall.missingFirst')}
            className="max-w-[45%]"
            onPress={onShowMissingFirst}
          />
        )}
      </View>
      <View aria-hidden className="h-2 overflow-hidden rounded-full bg-onHero/15">
        <View className="h-2 rounded-full bg-gold" style={{ width: `${presentPercent}%` }} />
      </View>
    </HeroCard>
  );
}
