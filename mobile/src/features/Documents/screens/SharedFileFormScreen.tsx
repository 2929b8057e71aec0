import {
  SHARED_FILE_KINDS,
  sharedFileFieldsSchema,
  type SharedFileFieldsInput,
  type SharedFileKind,
} from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, FormScreen, SelectField, TextField } from '../../../components';
import { useFileUpload } from '../../../hooks/useFileUpload';
import { useForm } from '../../../hooks/useForm';
import type { RouteProps } from '../../../navigation/types';
import { PendingScreen } from '../components/PendingScreen';
import { FileSelectionCard } from '../components/staff/FileSelectionCard';
import { useReadinessQuery } from '../hooks/documentQueries';
import { useShareFileMutation } from '../hooks/sharedFileQueries';
import { useFileSelection } from '../hooks/useFileSelection';
import { getPartyText, getTravellerName } from '../travellerText';

export function SharedFileFormScreen({ route }: RouteProps<'SharedFileForm'>): ReactElement {
  // The recipient starts empty, so that a personal file cannot go to the whole group by default.
  const { tourId, travellerId = '', kind = 'visa' } = route.params;
  const { t } = useTranslation();
  const travellersQuery = useReadinessQuery(tourId);
  const fileSelection = useFileSelection();
  const { uploadFile, progress } = useFileUpload();
  const shareMutation = useShareFileMutation(tourId);
  const { selectedFile } = fileSelection;

  function getDefaultTitle(fileKind: SharedFileKind): string {
    return fileKind === 'other' ? '' : t(`documents.share.defaultTitle.${fileKind}`);
  }

  const initialValues: SharedFileFieldsInput = { travellerId, kind, title: getDefaultTitle(kind) };
  const form = useForm({
    schema: sharedFileFieldsSchema,
    initialValues,
    async onSubmit(fields) {
      if (!selectedFile) throw new Error('selectedFile is null');
      await shareMutation.mutateAsync({ ...fields, fileKey: await uploadFile(selectedFile.uri) });
    },
  });

  function handleKindChange(nextKind: SharedFileKind): void {
    const hasDefaultTitle = form.values.title === getDefaultTitle(form.values.kind);
    form.setValues({ kind: nextKind, title: hasDefaultTitle ? getDefaultTitle(nextKind) : form.values.title });
  }

  if (!travellersQuery.data) return <PendingScreen title={t('documents.share.title')} query={travellersQuery} />;

  const travellerOptions = travellersQuery.data.map((traveller) => ({
    value: traveller.id,
    label: getTravellerName(t, traveller),
    description: getPartyText(t, traveller),
  }));
  return (
    <FormScreen
      title={t('documents.share.title')}
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges || (selectedFile !== null && !form.isSaved) }}
      submitLabel={t('documents.share.submit')}
      disabledReason={selectedFile ? null : t('documents.share.needsFile')}
    >
      <FileSelectionCard {...fileSelection} uploadProgress={progress} />
      <SelectField
        {...form.getFieldProps('travellerId')}
        label={t('documents.share.recipient')}
        options={[{ value: null, label: t('documents.files.wholeGroup') }, ...travellerOptions]}
      />
      {form.values.travellerId === null && (
        <Banner tone="warning" icon="people" message={t('documents.share.groupWarning')} />
      )}
      <SelectField
        value={form.values.kind}
        onChange={handleKindChange}
        label={t('documents.share.kind')}
        options={SHARED_FILE_KINDS.map((value) => ({ value, label: t(`documents.kind.${value}`) }))}
      />
      <TextField {...form.getFieldProps('title')} label={t('documents.share.fileTitle')} />
    </FormScreen>
  );
}
