import type { SharedFile } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '../../../components';
import { SHARED_FILE_ICONS } from '../appearance';

interface SharedFileRowProps {
  sharedFile: SharedFile;
  subtitle: string | undefined;
  trailing: ReactNode;
}

/** Opens the file in the viewer. */
export function SharedFileRow({ sharedFile, subtitle, trailing }: SharedFileRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={SHARED_FILE_ICONS[sharedFile.kind]}
      title={sharedFile.title}
      subtitle={subtitle}
      trailing={trailing}
      onPress={() =>
        navigation.navigate('SharedFileViewer', { tourId: sharedFile.tourId, sharedFileId: sharedFile.id })
      }
    />
  );
}
