import { Stack } from '../../navigation/Stack';

import { DocumentDetailScreen } from './screens/DocumentDetailScreen';
import { DocumentPhotoScreen } from './screens/DocumentPhotoScreen';
import { DocumentQueueScreen } from './screens/DocumentQueueScreen';
import { DocumentsScreen } from './screens/DocumentsScreen';
import { DocumentSubmissionScreen } from './screens/DocumentSubmissionScreen';
import { ReadinessScreen } from './screens/ReadinessScreen';
import { SharedFileFormScreen } from './screens/SharedFileFormScreen';
import { SharedFilesScreen } from './screens/SharedFilesScreen';
import { SharedFileViewerScreen } from './screens/SharedFileViewerScreen';

export const documentsRoutes = (
  <>
    <Stack.Screen name="Documents" component={DocumentsScreen} />
    <Stack.Screen name="DocumentSubmission" component={DocumentSubmissionScreen} />
    <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
    <Stack.Screen name="DocumentPhoto" component={DocumentPhotoScreen} />
    <Stack.Screen name="DocumentQueue" component={DocumentQueueScreen} />
    <Stack.Screen name="Readiness" component={ReadinessScreen} />
    <Stack.Screen name="SharedFiles" component={SharedFilesScreen} />
    <Stack.Screen name="SharedFileForm" component={SharedFileFormScreen} />
    <Stack.Screen name="SharedFileViewer" component={SharedFileViewerScreen} />
  </>
);
