import { addCalendarDays, getSaudiDate } from '@qafila/domain';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FieldRow } from '../../../../components';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import type { DocumentDraft } from '../../hooks/useDocumentDraft';

import { CheckedField } from './CheckedField';

const MIN_BIRTH_DATE = '1920-01-01';
/** Some states issue ID cards for 30 years or more to their older citizens. */
const MAX_VALIDITY_DAY_COUNT = 39 * 365;

export function DocumentDateFields({ draft, isExpiring }: { draft: DocumentDraft; isExpiring: boolean }): ReactElement {
  const { t } = useTranslation();
  const today = getSaudiDate(useCurrentTime());
  // The advice and the button under an unconfirmed date need the full width.
  const Layout = draft.unconfirmedFields.some((name) => name !== 'number') ? Fragment : FieldRow;

  return (
    <Layout>
      <CheckedField draft={draft} name="birthDate">
        {(fieldProps) => (
          <DateField
            {...fieldProps}
            label={t('documents.field.birthDate')}
            initialView="years"
            minDate={MIN_BIRTH_DATE}
            maxDate={today}
          />
        )}
      </CheckedField>
      <CheckedField draft={draft} name="expiryDate">
        {(fieldProps) => (
          <DateField
            {...fieldProps}
            error={fieldProps.error ?? (isExpiring ? t('documents.state.expiring') : undefined)}
            label={t('documents.field.expiryDate')}
            initialView="years"
            minDate={today}
            maxDate={addCalendarDays(today, MAX_VALIDITY_DAY_COUNT)}
          />
        )}
      </CheckedField>
    </Layout>
  );
}
