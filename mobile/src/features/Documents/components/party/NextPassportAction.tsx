import type { TravellerReadiness } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../../../components';
import { useDocumentsQuery } from '../../hooks/documentQueries';

interface NextPassportActionProps {
  traveller: TravellerReadiness;
  isFirst: boolean;
}

/** Opens the scanner for `traveller`. After a rejection it shows the reviewer's reason and opens the filled form. */
export function NextPassportAction({ traveller, isFirst }: NextPassportActionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { tourId: traveller.tourId, travellerId: traveller.id };
  const rejectedPassport = useDocumentsQuery(traveller.tourId).data?.find(
    ({ travellerId, type, status }) => travellerId === traveller.id && type === 'passport' && status === 'rejected',
  );

  if (rejectedPassport) {
    return (
      <>
        <Banner tone="error" message={rejectedPassport.reviewNote ?? t('documents.state.rejected')} />
        <Button
          size="compact"
          icon="refresh"
          label={t('documents.sendAgain')}
          onPress={() => navigation.navigate('DocumentSubmission', { ...params, rejectedType: 'passport' })}
        />
      </>
    );
  }

  return (
    <Button
      size="compact"
      icon="scan"
      label={isFirst ? t('nextStep.scanPassport') : t('documents.progress.scanNext')}
      onPress={() => navigation.navigate('DocumentSubmission', params)}
    />
  );
}
