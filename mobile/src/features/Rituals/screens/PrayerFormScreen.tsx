import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';

import { TextField } from '../../../components';
import type { RouteProps } from '../../../navigation/types';
import { PRAYER_TEXT } from '../../../theme/tokens';
import { ContentFormScreen } from '../../Manage/components/ContentFormScreen';
import { AudioField } from '../components/editor/AudioField';
import { usePrayerForm } from '../hooks/usePrayerForm';

const ARABIC_INPUT_STYLE: TextStyle = {
  fontFamily: PRAYER_TEXT.fontFamily,
  fontSize: 22,
  lineHeight: 46,
  minHeight: 140,
  textAlign: 'right',
  writingDirection: 'rtl',
};

export function PrayerFormScreen({ route }: RouteProps<'PrayerForm'>): ReactElement {
  const { tourId, ritual } = route.params;
  const { t } = useTranslation();
  const path = { tourId, collection: 'rituals', itemId: ritual?.id } as const;
  const { form, uploadProgress } = usePrayerForm(path, ritual);

  return (
    <ContentFormScreen path={path} form={form} title={ritual ? t('rituals.editor.edit') : t('rituals.editor.add')}>
      <TextField {...form.getFieldProps('title')} label={t('rituals.field.title')} />
      <AudioField form={form} uploadProgress={uploadProgress} />
      <TextField
        {...form.getFieldProps('arabic')}
        label={t('rituals.field.arabic')}
        multiline
        autoCorrect={false}
        style={ARABIC_INPUT_STYLE}
      />
      <TextField
        {...form.getFieldProps('transliteration')}
        label={t('rituals.field.transliteration')}
        multiline
        autoCorrect={false}
      />
      <TextField {...form.getFieldProps('translation')} label={t('rituals.field.translation')} multiline />
      <TextField
        {...form.getFieldProps('reference')}
        label={t('rituals.field.reference')}
        hint={t('rituals.field.referenceHint')}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </ContentFormScreen>
  );
}
