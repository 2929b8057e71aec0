import type { Hotel } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components';
import { common } from '../../../i18n/locales/common';
import { help } from '../../../i18n/locales/help';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLocale } from '../../../i18n/useLocale';
import { joinDetails } from '../../../utils/joinDetails';
import { formatHotelAddress } from '../../Trip/formatHotelAddress';
import type { HelpContact } from '../getHelpContact';

import { BilingualCard } from './BilingualCard';

function BilingualLabel({ text, arabicText }: { text: string; arabicText: string }): ReactElement {
  const locale = useLocale();
  return (
    <View className="flex-row items-center gap-3">
      <AppText variant="secondary" color="textMuted" className="flex-1">
        {text}
      </AppText>
      {locale !== 'ar' && (
        <AppText variant="secondary" color="textMuted" direction="rtl" aria-hidden>
          {arabicText}
        </AppText>
      )}
    </View>
  );
}

export function HelpCard({ contact, hotel }: { contact: HelpContact; hotel: Hotel | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const { name, phone, staffRole } = contact;
  const arabicHotelText = [hotel?.arabicName, hotel?.arabicAddress].filter(Boolean).join('، ');

  return (
    <BilingualCard reader="passerby">
      <View>
        <BilingualLabel
          text={joinDetails(staffRole ? t(`common.role.${staffRole}`) : t('help.agency'), name)}
          arabicText={staffRole ? common.ar.role.staff : help.ar.agency}
        />
        <AppText variant="title" selectable numberOfLines={1} adjustsFontSizeToFit>
          {formatPhone(phone)}
        </AppText>
      </View>
      {hotel && (
        <View>
          <BilingualLabel text={t('help.hotel')} arabicText={help.ar.hotel} />
          <AppText variant="heading">{hotel.name}</AppText>
          <AppText>{formatHotelAddress(hotel)}</AppText>
          {arabicHotelText ? (
            <AppText variant="heading" weight="regular" direction="rtl" accessibilityLanguage="ar">
              {arabicHotelText}
            </AppText>
          ) : null}
        </View>
      )}
    </BilingualCard>
  );
}
