import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, IconButton } from '../../../components';
import { useConfirm } from '../../../context/ConfirmContext';
import type { FormState } from '../../../hooks/useForm';
import type { ContentCollection, ContentItemPath } from '../../../services/api/content';
import { useMemberTourQuery } from '../../Trip/hooks/tripQueries';
import { useDeleteContentMutation } from '../hooks/contentMutations';

interface ContentFormScreenProps {
  path: ContentItemPath<ContentCollection>;
  title: string;
  form: FormState;
  submitLabel?: string;
}

/** The form of one item of tour content. An existing item gets a delete button. */
export function ContentFormScreen({
  path,
  title,
  form,
  submitLabel,
  children,
}: PropsWithChildren<ContentFormScreenProps>): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const tour = useMemberTourQuery(path.tourId).data;
  const deleteMutation = useDeleteContentMutation(path);
  const [isDeleted, setIsDeleted] = useState(false);
  const { itemId } = path;

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('manage.deleteItem.title'),
      message: t('manage.deleteItem.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id, () => setIsDeleted(true));
  }

  return (
    <FormScreen
      title={title}
      subtitle={tour?.title}
      form={isDeleted ? { ...form, isSaved: true, hasUnsavedChanges: false } : form}
      submitLabel={submitLabel ?? t('common.save')}
      headerAction={
        itemId !== undefined && (
          <IconButton
            icon="trash-outline"
            variant="danger"
            label={t('common.delete')}
            isDisabled={deleteMutation.isPending}
            onPress={() => confirmDeletion(itemId)}
          />
        )
      }
    >
      {children}
    </FormScreen>
  );
}
