import type { ReactElement } from 'react';

import type { RouteProps } from '../../../navigation/types';
import { RemoteFileViewer } from '../components/viewer/FileViewer';
import { ViewerScreen } from '../components/viewer/ViewerScreen';

export function DocumentPhotoScreen({ route }: RouteProps<'DocumentPhoto'>): ReactElement {
  const { imageKey, title } = route.params;
  return (
    <ViewerScreen title={title}>
      <RemoteFileViewer fileKey={imageKey} mime="image/jpeg" label={title} />
    </ViewerScreen>
  );
}
