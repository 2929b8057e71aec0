import type { MemberTour } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AppText, Icon, OptionSheet, Touchable } from '../../../../components';
import { useFormatters } from '../../../../i18n/useFormatters';
import { selectTour } from '../../../../store/tourSelectionSlice';
import { useTourSelection } from '../../hooks/useTourSelection';

/** The tour's title on the hero. It opens a list of tours when the user has another one. */
export function TourSwitcher({ tour }: { tour: MemberTour }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const dispatch = useDispatch();
  const { selectableTours } = useTourSelection();
  const [isOpen, setIsOpen] = useState(false);

  const title = (
    <AppText color="onHero" numberOfLines={2} className="shrink">
      {tour.title}
    </AppText>
  );
  if (selectableTours.every(({ id }) => id === tour.id)) return title;

  return (
    <>
      <Touchable
        aria-label={`${t('trip.switchTour')}, ${tour.title}`}
        onPress={() => setIsOpen(true)}
        className="-my-3 min-h-12 max-w-full flex-row items-center gap-1.5 self-start py-3"
      >
        {title}
        <Icon name="chevron-down" size={18} color="onHero" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('trip.switchTour')}
          options={selectableTours.map((option) => ({
            value: option.id,
            label: option.title,
            description: formatDateRange(option.startDate, option.endDate),
          }))}
          selectedValue={tour.id}
          onSelect={(tourId) => dispatch(selectTour(tourId))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
