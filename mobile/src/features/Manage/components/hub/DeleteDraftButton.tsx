import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveButton } from '../../../../components';
import { useDeleteDraftMutation } from '../../hooks/tourMutations';

export function DeleteDraftButton({ tourId }: { tourId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteMutation = useDeleteDraftMutation(tourId);

  function closeHubScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <DestructiveButton
      icon="trash-outline"
      label={t('drafts.deletion.action')}
      confirmation={{ title: t('drafts.deletion.title'), message: t('drafts.deletion.message') }}
      isLoading={deleteMutation.isPending}
      onConfirm={() => deleteMutation.mutate(undefined, closeHubScreen)}
    />
  );
}
