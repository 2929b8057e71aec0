import type { IdentityDocument } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card } from '../../../components';
import { useFormatters } from '../../../i18n/useFormatters';
import { useNationalityOptions } from '../hooks/useNationalityOptions';

import { DocumentStateBadge } from './DocumentStateBadge';

function FieldValue({ label, value }: { label: string; value: string | undefined }): ReactElement {
  return (
    <View accessible className="min-w-[50%] max-w-full pe-3">
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <AppText variant="item" selectable>
        {value || '—'}
      </AppText>
    </View>
  );
}

export function DocumentFieldsCard({ document }: { document: IdentityDocument }): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate, formatLeftToRight } = useFormatters();
  const nationality = useNationalityOptions().find(({ value }) => value === document.nationality);

  return (
    <Card>
      <View className="flex-row flex-wrap gap-y-3">
        <FieldValue label={t('documents.field.surname')} value={document.surname} />
        <FieldValue label={t('documents.field.givenNames')} value={document.givenNames} />
        <FieldValue label={t(`documents.field.number.${document.type}`)} value={formatLeftToRight(document.number)} />
        <FieldValue label={t('documents.field.nationality')} value={nationality?.label} />
        <FieldValue label={t('documents.field.birthDate')} value={formatFullDate(document.birthDate)} />
        <FieldValue label={t('documents.field.expiryDate')} value={formatFullDate(document.expiryDate)} />
        <FieldValue label={t('documents.field.sex')} value={t(`documents.sex.${document.sex}`)} />
        <View className="justify-center">
          <DocumentStateBadge state={document.status} />
        </View>
      </View>
    </Card>
  );
}
