import { needsPassport, type TravellerReadiness } from '@qafila/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconText, ProgressBar } from '../../../../components';
import { joinDetails } from '../../../../utils/joinDetails';
import { getTravellerName } from '../../travellerText';

import { NextPassportAction } from './NextPassportAction';

/** How many of a party's passports are sent, and whose are missing. `children` shares the line of the count. */
export function PassportProgress({
  travellers,
  children,
}: PropsWithChildren<{ travellers: TravellerReadiness[] }>): ReactElement {
  const { t } = useTranslation();
  const missingTravellers = travellers.filter(needsPassport);
  const [nextTraveller] = missingTravellers;
  const sentCount = travellers.length - missingTravellers.length;
  const progressText = t('documents.progress.sent', { sent: sentCount, count: travellers.length });
  const missingNames = missingTravellers.map((traveller) => getTravellerName(t, traveller));

  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {children}
        <AppText variant="secondary" color="textMuted">
          {progressText}
        </AppText>
      </View>
      <ProgressBar fraction={sentCount / travellers.length} label={progressText} />
      {nextTraveller && (
        <>
          <IconText
            icon="id-card-outline"
            text={t('documents.progress.missing', { names: joinDetails(...missingNames) })}
          />
          <NextPassportAction traveller={nextTraveller} isFirst={sentCount === 0} />
        </>
      )}
    </>
  );
}
