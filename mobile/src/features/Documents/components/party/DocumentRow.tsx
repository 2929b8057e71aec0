import { getDocumentState, type DocumentType, type IdentityDocument, type TravellerReadiness } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, IconTile, Quote, Touchable } from '../../../../components';
import { useFormatters } from '../../../../i18n/useFormatters';
import { DOCUMENT_ICONS } from '../../appearance';
import { getTravellerName } from '../../travellerText';
import { DocumentStateBadge } from '../DocumentStateBadge';

interface DocumentRowProps {
  traveller: TravellerReadiness;
  type: DocumentType;
  /** Undefined for a missing document, and while offline. */
  document: IdentityDocument | undefined;
}

export function DocumentRow({ traveller, type, document }: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatLeftToRight } = useFormatters();
  const navigation = useNavigation();
  const params = { tourId: traveller.tourId, travellerId: traveller.id };
  const state = getDocumentState(traveller, type);
  const typeName = t(`documents.type.${type}`);

  function handlePress(): void {
    if (state === 'missing') navigation.navigate('DocumentSubmission', params);
    else navigation.navigate('DocumentDetail', { ...params, type });
  }

  return (
    <View>
      <Touchable onPress={handlePress} className="min-h-16 flex-row items-center gap-3 px-4 py-2.5">
        <IconTile icon={DOCUMENT_ICONS[type]} />
        {/* Unlike a ListRow's, this badge moves below a long name or large text. */}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="max-w-full">
            <AppText variant="item">{getTravellerName(t, traveller)}</AppText>
            <AppText variant="secondary" color="textMuted">
              {document ? `${typeName} ${formatLeftToRight(`···· ${document.number.slice(-4)}`)}` : typeName}
            </AppText>
          </View>
          <DocumentStateBadge state={state} />
        </View>
      </Touchable>
      {state === 'rejected' && (
        <View className="gap-2.5 px-4 pb-3.5">
          {document?.reviewNote ? <Quote text={document.reviewNote} /> : null}
          <Button
            variant="tonal"
            size="compact"
            label={t('documents.sendAgain')}
            onPress={() => navigation.navigate('DocumentSubmission', { ...params, rejectedType: type })}
          />
        </View>
      )}
      {state === 'expiring' && (
        <View className="px-4 pb-3.5">
          <Button
            variant="tonal"
            size="compact"
            label={t('documents.sendRenewed')}
            onPress={() => navigation.navigate('DocumentSubmission', params)}
          />
        </View>
      )}
    </View>
  );
}
