import { getTourClock, type MemberTour } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components';
import { useCurrentUser } from '../../../context/SessionContext';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../i18n/useFormatters';
import { MAX_TITLE_FONT_SCALE } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/joinDetails';
import { getFirstName } from '../../../utils/names';
import { formatHijriDate } from '../../Rituals/formatHijriDate';

export function TripGreeting({ tour }: { tour: MemberTour }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const user = useCurrentUser();
  const { date } = getTourClock(tour, useCurrentTime());

  return (
    <>
      <AppText variant="item" numberOfLines={2} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {t('trip.greeting', { name: getFirstName(user.fullName) })}
      </AppText>
      <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {joinDetails(formatWeekdayDate(date), formatHijriDate(t, date))}
      </AppText>
    </>
  );
}
