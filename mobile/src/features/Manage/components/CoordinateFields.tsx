import { parseCoordinatePair, parseDecimal, type Coordinates, type OptionalCoordinates } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, FieldRow, SectionHeader, TextField } from '../../../components';
import type { FieldProps } from '../../../hooks/useForm';
import { CoordinatePicker } from '../../Map/components/CoordinatePicker';

/** About one metre. */
const PICKED_DECIMAL_COUNT = 5;

interface CoordinateValues {
  lat: string;
  lng: string;
}

export function getCoordinateValues(coordinates: OptionalCoordinates | undefined): CoordinateValues {
  return { lat: String(coordinates?.lat ?? ''), lng: String(coordinates?.lng ?? '') };
}

function parseCoordinateValues(values: CoordinateValues): Coordinates | null {
  const lat = parseDecimal(values.lat);
  const lng = parseDecimal(values.lng);
  return lat !== null && lng !== null && Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

interface CoordinateFieldsProps {
  form: {
    values: CoordinateValues;
    getFieldProps: (name: keyof CoordinateValues) => FieldProps<string>;
    setValues: (values: CoordinateValues) => void;
  };
}

export function CoordinateFields({ form }: CoordinateFieldsProps): ReactElement {
  const { t } = useTranslation();

  function setPickedCoordinates({ lat, lng }: Coordinates): void {
    form.setValues({ lat: lat.toFixed(PICKED_DECIMAL_COUNT), lng: lng.toFixed(PICKED_DECIMAL_COUNT) });
  }

  function renderField(name: keyof CoordinateValues): ReactElement {
    const field = form.getFieldProps(name);
    function splitPastedPair(): void {
      const pair = parseCoordinatePair(field.value);
      if (pair) form.setValues(getCoordinateValues(pair));
      field.onBlur?.();
    }
    return (
      <TextField
        {...field}
        label={t(`manage.coordinates.${name}`)}
        keyboardType="numbers-and-punctuation"
        onBlur={splitPastedPair}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('manage.coordinates.title')} note={t('common.optional')} />
      <CoordinatePicker value={parseCoordinateValues(form.values)} onChange={setPickedCoordinates} />
      <FieldRow>
        {renderField('lat')}
        {renderField('lng')}
      </FieldRow>
      <AppText variant="secondary" color="textMuted">
        {t('manage.coordinates.hint')}
      </AppText>
    </>
  );
}
