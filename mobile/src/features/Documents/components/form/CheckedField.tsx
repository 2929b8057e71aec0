import type { CheckedFieldName } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../../components';
import type { FieldProps } from '../../../../hooks/useForm';
import type { DocumentDraft } from '../../hooks/useDocumentDraft';

interface CheckedFieldProps {
  draft: DocumentDraft;
  name: CheckedFieldName;
  children: (fieldProps: FieldProps<string>) => ReactElement;
}

/** Highlights a field that failed its check digit, until the user edits or confirms it. */
export function CheckedField({ draft, name, children }: CheckedFieldProps): ReactElement {
  const { t } = useTranslation();
  const { type } = draft.form.values;
  const fieldProps = draft.form.getFieldProps(name);
  const isUnconfirmed = draft.unconfirmedFields.includes(name);
  const error = isUnconfirmed ? t(`documents.form.misread.${type}`) : fieldProps.error;

  function handleChange(value: string): void {
    draft.confirmField(name);
    fieldProps.onChange(value);
  }

  return (
    <View className="gap-2">
      {children({ ...fieldProps, error, onChange: handleChange })}
      {isUnconfirmed && fieldProps.value !== '' && (
        <Button
          variant="outline"
          size="compact"
          icon="checkmark"
          label={t(`documents.form.confirm.${type}`)}
          onPress={() => draft.confirmField(name)}
          className="max-w-full self-start"
        />
      )}
    </View>
  );
}
