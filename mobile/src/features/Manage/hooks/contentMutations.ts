import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import {
  deleteContentItem,
  saveContentItem,
  type ContentCollection,
  type ContentInputs,
  type ContentItemPath,
} from '../../../services/api/content';
import { getTourDependentKeys } from '../../Trip/hooks/tripQueries';

export function useSaveContentMutation<Collection extends ContentCollection>(
  path: ContentItemPath<Collection>,
  successMessage?: string,
): AppMutation<ContentInputs[Collection]> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (input) => saveContentItem(http, path, input),
    invalidatedKeys: getTourDependentKeys(path.tourId),
    getSuccessMessage: () => successMessage ?? t('common.saved'),
  });
}

/** The mutation takes the item's id. */
export function useDeleteContentMutation(path: ContentItemPath<ContentCollection>): AppMutation<string> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (itemId) => deleteContentItem(http, { ...path, itemId }),
    invalidatedKeys: getTourDependentKeys(path.tourId),
    getSuccessMessage: () => t('common.deleted'),
  });
}
