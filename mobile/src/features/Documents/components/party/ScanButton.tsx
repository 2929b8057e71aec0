import { canSubmitDocument, DOCUMENT_TYPES, getPassportState, type TravellerReadiness } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, OptionSheet } from '../../../../components';
import { joinDetails } from '../../../../utils/joinDetails';
import { getTravellerName } from '../../travellerText';

/** Asks whose document it is, unless only one traveller has one left to send. */
export function ScanButton({ tourId, travellers }: { tourId: string; travellers: TravellerReadiness[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const candidates = travellers.filter((traveller) =>
    DOCUMENT_TYPES.some((type) => canSubmitDocument(traveller, type)),
  );
  const onlyCandidate = candidates.length === 1 ? candidates[0] : undefined;

  function openScanner(travellerId: string): void {
    navigation.navigate('DocumentSubmission', { tourId, travellerId });
  }

  if (candidates.length === 0) {
    return (
      <AppText color="textMuted" align="center">
        {t('documents.allSent')}
      </AppText>
    );
  }
  return (
    <>
      <Button
        icon="scan"
        label={t('documents.scan')}
        onPress={() => (onlyCandidate ? openScanner(onlyCandidate.id) : setIsChoosing(true))}
      />
      {isChoosing && (
        <OptionSheet
          title={t('documents.chooseTraveller')}
          options={candidates.map((traveller) => ({
            value: traveller.id,
            label: getTravellerName(t, traveller),
            description: joinDetails(t('documents.type.passport'), t(`documents.state.${getPassportState(traveller)}`)),
          }))}
          selectedValue={undefined}
          onSelect={openScanner}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
