import { ritualSchema, type RitualContent, type RitualInput } from '@qafila/domain';
import { useEffect } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { useFileUpload } from '../../../hooks/useFileUpload';
import { useForm, type Form } from '../../../hooks/useForm';
import type { ContentItemPath } from '../../../services/api/content';
import type { PickedFile } from '../../../services/device/files/FilePicker';
import { useSaveContentMutation } from '../../Manage/hooks/contentMutations';

export interface PrayerFormValues extends RitualInput {
  /** Uploaded on submit, when it replaces `audioKey`. */
  pickedAudio: PickedFile | null;
}

export function usePrayerForm(
  path: ContentItemPath<'rituals'>,
  ritual: RitualContent | undefined,
): { form: Form<PrayerFormValues>; uploadProgress: number | null } {
  const { fileSystem } = useServices();
  const { files } = useSession();
  const upload = useFileUpload();
  const saveMutation = useSaveContentMutation(path);

  async function uploadAudio(uri: string): Promise<string> {
    const key = await upload.uploadFile(uri);
    // Spares this phone the download of its own recording.
    await files.importFile('audio', key, uri);
    return key;
  }

  const form: Form<PrayerFormValues> = useForm<PrayerFormValues, RitualInput>({
    schema: ritualSchema,
    initialValues: {
      title: ritual?.title ?? '',
      arabic: ritual?.arabic ?? '',
      transliteration: ritual?.transliteration ?? '',
      translation: ritual?.translation ?? '',
      reference: ritual?.reference ?? '',
      audioKey: ritual?.audioKey ?? null,
      pickedAudio: null,
    },
    async onSubmit(input) {
      const { pickedAudio } = form.values;
      const audioKey = pickedAudio ? await uploadAudio(pickedAudio.uri) : input.audioKey;
      await saveMutation.mutateAsync({ ...input, audioKey });
    },
  });

  const pickedUri = form.values.pickedAudio?.uri;
  useEffect(() => (pickedUri ? () => fileSystem.deleteFile(pickedUri) : undefined), [fileSystem, pickedUri]);

  return { form, uploadProgress: upload.progress };
}
