import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '../../../navigation/types';
import { combineQueries } from '../../../utils/combineQueries';
import { selectRecord } from '../../../utils/selectRecord';
import { useMemberTourQuery } from '../../Trip/hooks/tripQueries';
import { PendingScreen } from '../components/PendingScreen';
import { RemoteFileViewer, SavedFileViewer } from '../components/viewer/FileViewer';
import { ShareFileButton } from '../components/viewer/ShareFileButton';
import { ViewerScreen } from '../components/viewer/ViewerScreen';
import { useSharedFilesQuery } from '../hooks/sharedFileQueries';
import { isSavedOffline } from '../isSavedOffline';

export function SharedFileViewerScreen({ route }: RouteProps<'SharedFileViewer'>): ReactElement {
  const { tourId, sharedFileId } = route.params;
  const { t } = useTranslation();
  const fileQuery = selectRecord(useSharedFilesQuery(tourId), ({ id }) => id === sharedFileId);
  const query = combineQueries(useMemberTourQuery(tourId), fileQuery);
  if (!query.data) return <PendingScreen title={t('documents.title')} query={query} />;

  const [tour, sharedFile] = query.data;
  const isSaved = isSavedOffline(sharedFile, tour);
  const FileViewer = isSaved ? SavedFileViewer : RemoteFileViewer;
  return (
    <ViewerScreen
      title={sharedFile.title}
      subtitle={tour.title}
      headerAction={isSaved && <ShareFileButton sharedFile={sharedFile} />}
    >
      <FileViewer fileKey={sharedFile.fileKey} mime={sharedFile.mime} label={sharedFile.title} />
    </ViewerScreen>
  );
}
