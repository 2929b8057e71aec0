import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../context/ServicesContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import type { PickedFile } from '../../../services/device/files/FilePicker';
import { pickDocument, pickImage } from '../../../services/files/pickFiles';

import { useTemporaryFile } from './useTemporaryFile';

export interface FileSelection {
  selectedFile: PickedFile | null;
  pickFileMutation: AppMutation;
  pickPhotoMutation: AppMutation;
}

/** Holds the PDF or image that a reviewer is about to share. */
export function useFileSelection(): FileSelection {
  const { t } = useTranslation();
  const services = useServices();
  const { replaceFile } = useTemporaryFile();
  const [selectedFile, setSelectedFile] = useState<PickedFile | null>(null);

  async function selectFile(file: PickedFile): Promise<void> {
    setSelectedFile({ ...file, uri: await replaceFile(file.uri, file.mimeType === 'image/jpeg' ? 'jpg' : 'pdf') });
  }

  const pickFileMutation = useAppMutation({
    async mutationFn() {
      const file = await pickDocument(services, ['application/pdf', 'image/*']);
      if (file) await selectFile(file);
    },
  });

  const pickPhotoMutation = useAppMutation({
    async mutationFn() {
      const image = await pickImage(services);
      if (image)
        await selectFile({ uri: image.uri, name: t('documents.photo.attached.title'), mimeType: 'image/jpeg' });
    },
  });

  return { selectedFile, pickFileMutation, pickPhotoMutation };
}
