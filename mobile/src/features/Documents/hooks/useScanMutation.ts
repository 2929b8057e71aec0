import { useServices } from '../../../context/ServicesContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import { prepareImage } from '../../../services/files/pickFiles';

import type { DocumentDraft } from './useDocumentDraft';

/** Resolves to the URI of a camera still or picked image, or to null when the user cancels. */
type ImageSource = () => Promise<string | null>;

export function useScanMutation(
  draft: DocumentDraft,
  onScanned: (isReadable: boolean) => void,
): AppMutation<ImageSource> {
  const services = useServices();

  return useAppMutation({
    async mutationFn(getImageUri: ImageSource) {
      const sourceUri = await getImageUri();
      if (sourceUri === null) return;
      const { uri } = await prepareImage(services, sourceUri);
      onScanned(await draft.scanPhoto(uri));
    },
  });
}
