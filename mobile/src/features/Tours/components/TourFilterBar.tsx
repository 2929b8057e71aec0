import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, OptionSheet } from '../../../components';
import { useFormatters } from '../../../i18n/useFormatters';
import { isFilterActive, useTourFilterOptionsQuery, type TourListFilter } from '../hooks/tourQueries';

interface TourFilterBarProps {
  filter: TourListFilter;
  onChange: (filter: TourListFilter) => void;
}

export function TourFilterBar({ filter, onChange }: TourFilterBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatWithPattern } = useFormatters();
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);
  const { months = [], departureCities = [] } = useTourFilterOptionsQuery().data ?? {};
  const firstYear = months[0]?.slice(0, 4) ?? '';
  if (months.length === 0 && !isFilterActive(filter)) return null;

  return (
    <ChipRow>
      <Chip
        hasMenu
        icon="location-outline"
        label={filter.departureCity ?? t('tours.anyCity')}
        isSelected={filter.departureCity !== null}
        onPress={() => setIsCitySheetOpen(true)}
      />
      <Chip
        label={t('tours.allMonths')}
        isSelected={filter.month === null}
        onPress={() => onChange({ ...filter, month: null })}
      />
      {months.map((month) => (
        <Chip
          key={month}
          label={formatWithPattern(month, month.startsWith(firstYear) ? 'LLL' : 'LLL yyyy')}
          isSelected={filter.month === month}
          onPress={() => onChange({ ...filter, month })}
        />
      ))}
      {isCitySheetOpen && (
        <OptionSheet
          title={t('tours.departureCity')}
          options={[null, ...departureCities].map((city) => ({ value: city, label: city ?? t('tours.anyCity') }))}
          selectedValue={filter.departureCity}
          onSelect={(departureCity) => onChange({ ...filter, departureCity })}
          onClose={() => setIsCitySheetOpen(false)}
        />
      )}
    </ChipRow>
  );
}
