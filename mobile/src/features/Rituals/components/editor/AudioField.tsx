import { AUDIO_MIME_TYPES } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Card, Icon, IconButton, ListRow, ProgressBar } from '../../../../components';
import { useServices } from '../../../../context/ServicesContext';
import { useSession } from '../../../../context/SessionContext';
import type { Form } from '../../../../hooks/useForm';
import { getErrorMessage } from '../../../../i18n/getErrorMessage';
import { pickDocument } from '../../../../services/files/pickFiles';
import type { PrayerFormValues } from '../../hooks/usePrayerForm';

/** Phones label an M4A file with any of these types. */
const PICKER_MIME_TYPES = [...AUDIO_MIME_TYPES, 'audio/x-m4a', 'audio/m4a'];

interface AudioFieldProps {
  form: Form<PrayerFormValues>;
  uploadProgress: number | null;
}

export function AudioField({ form, uploadProgress }: AudioFieldProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { reportUnexpectedError } = useSession();
  const [pickError, setPickError] = useState<unknown>(null);
  const { audioKey, pickedAudio } = form.values;

  async function pickAudio(): Promise<void> {
    setPickError(null);
    try {
      const file = await pickDocument(services, PICKER_MIME_TYPES);
      if (file) form.getFieldProps('pickedAudio').onChange(file);
    } catch (error) {
      reportUnexpectedError(error);
      setPickError(error);
    }
  }

  return (
    <>
      <Card isPadded={false}>
        {pickedAudio || audioKey ? (
          <ListRow
            icon="headset"
            tone="success"
            title={uploadProgress === null ? t('rituals.audio.attached') : t('rituals.audio.uploading')}
            subtitle={pickedAudio?.name}
            trailing={
              <IconButton
                icon="close"
                label={t('rituals.audio.remove')}
                isDisabled={form.isSubmitting}
                onPress={() => form.setValues({ audioKey: null, pickedAudio: null })}
              />
            }
          />
        ) : (
          <ListRow
            icon="headset"
            title={t('rituals.audio.attach')}
            subtitle={t('rituals.audio.formats')}
            trailing={<Icon name="add" color="primary" />}
            onPress={pickAudio}
          />
        )}
        {uploadProgress !== null && (
          <View className="px-4 pb-4">
            <ProgressBar fraction={uploadProgress} label={t('rituals.audio.uploading')} />
          </View>
        )}
      </Card>
      {pickError !== null && <Banner tone="error" message={getErrorMessage(t, pickError)} />}
    </>
  );
}
