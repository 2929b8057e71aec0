import { FILE_SIZE_LIMIT_BYTES } from '@qafila/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTemporaryFile } from './useTemporaryFile';
import { useServices } from '../../../context/ServicesContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import { ApiError } from '../../../services/api/ApiError';
import type { PickedFile } from '../../../services/device/files/FilePicker';
import { pickDocument, pickImage } from '../../../services/files/pickFiles';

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
    const byteCount = services.fileSystem.getFileSize(file.uri);
    if (byteCount >= FILE_SIZE_LIMIT_BYTES) {
      services.fileSystem.deleteFile(file.uri);
      throw new ApiError({
        code: 'FILE_TOO_LARGE',
        message: `byteCount=${byteCount} reaches limit=${FILE_SIZE_LIMIT_BYTES}`,
      });
    }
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
