import { parseCoordinatePair, type OptionalCoordinates } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, FieldRow, SectionHeader, TextField } from '../../../components';
import type { FieldProps } from '../../../hooks/useForm';

interface CoordinateValues {
  lat: string;
  lng: string;
}

export function getCoordinateValues(coordinates: OptionalCoordinates | undefined): CoordinateValues {
  return { lat: String(coordinates?.lat ?? ''), lng: String(coordinates?.lng ?? '') };
}

interface CoordinateFieldsProps {
  form: {
    getFieldProps: (name: keyof CoordinateValues) => FieldProps<string>;
    setValues: (values: CoordinateValues) => void;
  };
}

export function CoordinateFields({ form }: CoordinateFieldsProps): ReactElement {
  const { t } = useTranslation();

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
