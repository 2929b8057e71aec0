import { matchesSearchText, type SharedFile, type Traveller } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  IconButton,
  NoSearchResults,
  QueryBoundary,
  Screen,
  ScreenList,
  SearchField,
} from '../../../components';
import { useConfirm } from '../../../context/ConfirmContext';
import type { RouteProps } from '../../../navigation/types';
import { combineQueries } from '../../../utils/combineQueries';
import { joinDetails } from '../../../utils/joinDetails';
import { useMemberTourQuery } from '../../Trip/hooks/tripQueries';
import { SharedFileRow } from '../components/SharedFileRow';
import { useReadinessQuery } from '../hooks/documentQueries';
import { useRemoveSharedFileMutation, useSharedFilesQuery } from '../hooks/sharedFileQueries';
import { getRecipientName } from '../travellerText';

export function SharedFilesScreen({ route, navigation }: RouteProps<'SharedFiles'>): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const tour = useMemberTourQuery(tourId).data;
  const query = combineQueries(useReadinessQuery(tourId), useSharedFilesQuery(tourId));
  const removeMutation = useRemoveSharedFileMutation(tourId);
  const [searchText, setSearchText] = useState('');

  function describeFile(file: SharedFile, travellers: Traveller[]): string {
    return joinDetails(t(`documents.kind.${file.kind}`), getRecipientName(t, travellers, file));
  }

  function matchesSearch(file: SharedFile, travellers: Traveller[]): boolean {
    return matchesSearchText(`${file.title} ${describeFile(file, travellers)}`, searchText);
  }

  async function handleRemove(file: SharedFile, travellers: Traveller[]): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('documents.remove.title'),
      message: t('documents.remove.message', { title: file.title, recipient: getRecipientName(t, travellers, file) }),
      confirmLabel: t('documents.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) removeMutation.mutate(file);
  }

  return (
    <Screen
      title={t('documents.files.title')}
      subtitle={tour?.title}
      footer={
        <Button
          icon="cloud-upload"
          label={t('documents.share.title')}
          onPress={() => navigation.navigate('SharedFileForm', { tourId })}
        />
      }
    >
      <QueryBoundary query={query}>
        {([travellers, sharedFiles]) => (
          <ScreenList
            data={sharedFiles.filter((file) => matchesSearch(file, travellers))}
            keyExtractor={(file) => file.id}
            renderItem={({ item: file }) => (
              <Card isPadded={false} className="flex-row items-center pe-2">
                <View className="flex-1">
                  <SharedFileRow sharedFile={file} subtitle={describeFile(file, travellers)} trailing={<View />} />
                </View>
                <IconButton
                  variant="text"
                  icon="trash-outline"
                  label={t('documents.remove.label', { title: file.title })}
                  onPress={() => handleRemove(file, travellers)}
                />
              </Card>
            )}
            onRefresh={query.refetch}
            header={sharedFiles.length > 0 && <SearchField value={searchText} onChange={setSearchText} />}
            emptyState={
              sharedFiles.length > 0 ? (
                <NoSearchResults />
              ) : (
                <EmptyState icon="folder" title={t('documents.files.empty')} message={t('documents.share.hint')} />
              )
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
