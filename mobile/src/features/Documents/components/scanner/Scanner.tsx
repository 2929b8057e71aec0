import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Screen } from '../../../../components';
import { useServices } from '../../../../context/ServicesContext';
import { joinDetails } from '../../../../utils/joinDetails';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import type { DocumentDraft } from '../../hooks/useDocumentDraft';
import { useScanMutation } from '../../hooks/useScanMutation';

import { CameraAccessNotice } from './CameraAccessNotice';
import { CameraCapture } from './CameraCapture';
import { UnreadablePhotoNotice } from './UnreadablePhotoNotice';

interface ScannerProps {
  draft: DocumentDraft;
  travellerName: string;
  /** Opens the Review form. */
  onContinue: () => void;
}

export function Scanner({ draft, travellerName, onContinue }: ScannerProps): ReactElement {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const [hasCameraError, setHasCameraError] = useState(false);
  const [isUnreadable, setIsUnreadable] = useState(false);

  const scanMutation = useScanMutation(draft, (isReadable) => (isReadable ? onContinue() : setIsUnreadable(true)));

  const heading = {
    title: t('documents.scan'),
    subtitle: joinDetails(t('documents.step', { number: 1 }), travellerName),
  };
  const pickPhoto = (): void => scanMutation.mutate(filePicker.pickImage);
  const manualEntryButton = (
    <Button variant="outline" size="compact" label={t('documents.scanner.typeDetails')} onPress={onContinue} />
  );

  if (isUnreadable && draft.photoUri) {
    const footer = (
      <>
        <Button icon="camera" label={t('documents.scanner.tryAnotherPhoto')} onPress={() => setIsUnreadable(false)} />
        {manualEntryButton}
      </>
    );
    return (
      <Screen {...heading} footer={footer}>
        <UnreadablePhotoNotice photoUri={draft.photoUri} />
      </Screen>
    );
  }

  if (permission === 'granted' && !hasCameraError) {
    return (
      <CameraCapture
        {...heading}
        isReading={scanMutation.isPending}
        onCapture={scanMutation.mutate}
        onPickPhoto={pickPhoto}
        onError={() => setHasCameraError(true)}
      />
    );
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="tonal"
        size="compact"
        label={t('documents.choosePhoto')}
        isLoading={scanMutation.isPending}
        onPress={pickPhoto}
      />
      {manualEntryButton}
    </ButtonRow>
  );
  return (
    <Screen {...heading} footer={permission && footer}>
      {permission && (
        <CameraAccessNotice
          reason={permission === 'granted' ? 'unavailable' : permission}
          onRequestPermission={requestPermission}
          onRetry={() => setHasCameraError(false)}
        />
      )}
    </Screen>
  );
}
