import {
  documentFieldsSchema,
  getSaudiDate,
  isNationalityCode,
  parseMrz,
  type CheckedFieldName,
  type DocumentFields,
  type IdentityDocument,
  type ParsedMrz,
  type Sex,
  type Traveller,
} from '@qafila/domain';
import { useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useFileUpload } from '../../../hooks/useFileUpload';
import { useForm, type Form } from '../../../hooks/useForm';

import { useSubmitDocumentMutation } from './documentQueries';
import { useTemporaryFile } from './useTemporaryFile';

type DocumentValues = Omit<DocumentFields, 'sex'> & { sex: Sex | '' };

/** A document that is not sent yet. It outlives the switch between the Scanner and the Review form. */
export interface DocumentDraft {
  form: Form<DocumentValues>;
  photoUri: string | null;
  /** The rejected document's photo, which is sent again while `photoUri` is null. */
  previousImageKey: string | null;
  previousReviewNote: string | null;
  uploadProgress: number | null;
  /** The fields that failed their check digit and are neither edited nor confirmed. */
  unconfirmedFields: CheckedFieldName[];
  confirmField: (name: CheckedFieldName) => void;
  /** Attaches the photo and prefills the form from it. Returns false when it shows no machine-readable zone. */
  scanPhoto: (sourceUri: string) => Promise<boolean>;
}

function getFormValues(source?: ParsedMrz | DocumentFields): DocumentValues {
  return {
    type: source?.type ?? 'passport',
    surname: source?.surname ?? '',
    givenNames: source?.givenNames ?? '',
    number: source?.number ?? '',
    nationality: source && isNationalityCode(source.nationality) ? source.nationality : '',
    birthDate: source?.birthDate ?? '',
    expiryDate: source?.expiryDate ?? '',
    sex: source?.sex ?? '',
  };
}

export function useDocumentDraft(traveller: Traveller, rejectedDocument?: IdentityDocument): DocumentDraft {
  const { textRecognizer, crashReporter } = useServices();
  const photo = useTemporaryFile();
  const { uploadFile, progress } = useFileUpload();
  const submitMutation = useSubmitDocumentMutation(traveller.tourId);
  const [initialDocument] = useState(rejectedDocument);
  const [unconfirmedFields, setUnconfirmedFields] = useState<CheckedFieldName[]>([]);
  const previousImageKey = initialDocument?.imageKey ?? null;

  const form = useForm({
    schema: documentFieldsSchema,
    initialValues: getFormValues(initialDocument),
    getInput: (values) => ({ ...values, travellerId: traveller.id }),
    async onSubmit(fields) {
      const imageKey = photo.uri ? await uploadFile(photo.uri) : previousImageKey;
      if (!imageKey) throw new Error('The draft has neither photoUri nor previousImageKey');
      await submitMutation.mutateAsync({ ...fields, imageKey });
    },
  });

  async function scanPhoto(sourceUri: string): Promise<boolean> {
    const uri = await photo.replaceFile(sourceUri, 'jpg');
    // A failure of the recogniser must not block manual entry.
    const ocrText = await textRecognizer.recognizeText(uri).catch(crashReporter.reportError);
    const mrz = parseMrz(ocrText ?? '', getSaudiDate(new Date()));
    if (!mrz) return false;
    form.setValues(getFormValues(mrz));
    setUnconfirmedFields(mrz.failedFields);
    return true;
  }

  return {
    form: { ...form, hasUnsavedChanges: form.hasUnsavedChanges || (photo.uri !== null && !form.isSaved) },
    photoUri: photo.uri,
    previousImageKey,
    previousReviewNote: initialDocument?.reviewNote ?? null,
    uploadProgress: progress,
    unconfirmedFields,
    confirmField: (name) => setUnconfirmedFields((names) => names.filter((otherName) => otherName !== name)),
    scanPhoto,
  };
}
