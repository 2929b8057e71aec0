import {
  canSubmitDocument,
  DOCUMENT_TYPES,
  getRequiredExpiryDate,
  isExpiringTooSoon,
  SEXES,
  type Tour,
  type TravellerReadiness,
} from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, FieldRow, FormScreen, SelectField, TextField } from '../../../../components';
import { useFormatters } from '../../../../i18n/useFormatters';
import { joinDetails } from '../../../../utils/joinDetails';
import type { DocumentDraft } from '../../hooks/useDocumentDraft';
import { useNationalityOptions } from '../../hooks/useNationalityOptions';
import { getTravellerName } from '../../travellerText';

import { CheckedField } from './CheckedField';
import { DocumentDateFields } from './DocumentDateFields';
import { PhotoCard } from './PhotoCard';

/** Keeps document data out of the keyboard's dictionary and the system's autofill. */
const PRIVATE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' } as const;

interface DocumentFormProps {
  tour: Tour;
  traveller: TravellerReadiness;
  draft: DocumentDraft;
  onRetake: () => void;
}

export function DocumentForm({ tour, traveller, draft, onRetake }: DocumentFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const nationalityOptions = useNationalityOptions();
  const { form, unconfirmedFields } = draft;
  const { type, expiryDate } = form.values;
  const isExpiring = expiryDate !== '' && isExpiringTooSoon(expiryDate, tour);

  function getDisabledReason(): string | null {
    if (form.isSubmitting || form.isSaved) return null;
    if (!canSubmitDocument(traveller, type)) return t('errors.DOCUMENT_ALREADY_EXISTS');
    if (unconfirmedFields.length > 0) return t('documents.form.needsCheck', { count: unconfirmedFields.length });
    if (isExpiring) return t('errors.DOCUMENT_EXPIRES_TOO_SOON');
    return draft.photoUri || draft.previousImageKey ? null : t('documents.form.needsPhoto');
  }

  return (
    <FormScreen
      title={t(`documents.form.title.${type}`)}
      subtitle={joinDetails(t('documents.step', { number: 2 }), getTravellerName(t, traveller))}
      form={form}
      submitLabel={t('documents.form.submit')}
      disabledReason={getDisabledReason()}
    >
      {isExpiring && (
        <Banner
          tone="error"
          message={t('documents.form.renew', { date: formatFullDate(getRequiredExpiryDate(tour)) })}
        />
      )}
      {draft.previousReviewNote && !draft.photoUri ? (
        <Banner tone="warning" message={draft.previousReviewNote} />
      ) : null}
      <PhotoCard draft={draft} onRetake={onRetake} />
      <TextField {...form.getFieldProps('surname')} {...PRIVATE_INPUT_PROPS} label={t('documents.field.surname')} />
      <TextField
        {...form.getFieldProps('givenNames')}
        {...PRIVATE_INPUT_PROPS}
        label={t('documents.field.givenNames')}
      />
      <CheckedField draft={draft} name="number">
        {(fieldProps) => (
          <TextField {...fieldProps} {...PRIVATE_INPUT_PROPS} label={t(`documents.field.number.${type}`)} />
        )}
      </CheckedField>
      <FieldRow>
        <SelectField
          {...form.getFieldProps('nationality')}
          label={t('documents.field.nationality')}
          options={nationalityOptions}
        />
        <SelectField
          {...form.getFieldProps('sex')}
          label={t('documents.field.sex')}
          options={SEXES.map((value) => ({ value, label: t(`documents.sex.${value}`) }))}
        />
      </FieldRow>
      <DocumentDateFields draft={draft} isExpiring={isExpiring} />
      <SelectField
        {...form.getFieldProps('type')}
        label={t('documents.field.type')}
        options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`documents.type.${value}`) }))}
      />
    </FormScreen>
  );
}
