import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, EmptyState, QueryBoundary, ScreenScrollView, Skeleton, SkeletonBlock } from '../../../../components';
import { useServices } from '../../../../context/ServicesContext';
import type { ViewerContent, ViewerResult } from '../../../../services/device/documentView/viewerProtocol';
import { joinDetails } from '../../../../utils/joinDetails';
import { useRemoteFileContentQuery, useSavedFileContentQuery } from '../../hooks/fileContentQueries';

const skeleton = (
  <Skeleton>
    <SkeletonBlock className="my-3 max-h-[500px] flex-1 rounded-lg" />
  </Skeleton>
);

function ContentViewer({ content, label }: { content: ViewerContent; label: string }): ReactElement {
  const { t } = useTranslation();
  const { DocumentView } = useServices();
  const [result, setResult] = useState<ViewerResult | null>(null);

  if (result?.type === 'failed') {
    const retryAction = { label: t('common.retry'), onPress: () => setResult(null) };
    return (
      <ScreenScrollView>
        <EmptyState
          cover="madinahNight"
          icon={result.reason === 'passwordProtected' ? 'lock-closed' : 'alert-circle'}
          tone="error"
          title={t(`documents.viewer.${result.reason}.title`)}
          message={t(`documents.viewer.${result.reason}.message`)}
          action={result.reason === 'viewerUnavailable' ? retryAction : undefined}
        />
      </ScreenScrollView>
    );
  }

  const pageCountText = result && result.pageCount > 1 && t('documents.viewer.pageCount', { count: result.pageCount });
  return (
    <>
      <View className="flex-1">
        <DocumentView content={content} label={label} onResult={setResult} />
        {!result && <View className="absolute inset-0">{skeleton}</View>}
      </View>
      <AppText variant="label" color="textMuted" align="center" className="px-5 py-1.5">
        {joinDetails(pageCountText, t('documents.viewer.zoomHint'))}
      </AppText>
    </>
  );
}

interface FileViewerProps {
  fileKey: string;
  mime: string;
  label: string;
}

/** Shows the phone's copy of a shared file, and downloads it first if it is missing. */
export function SavedFileViewer({ fileKey, mime, label }: FileViewerProps): ReactElement {
  return (
    <QueryBoundary query={useSavedFileContentQuery(fileKey)} skeleton={skeleton}>
      {(base64) => <ContentViewer key={fileKey} content={{ mime, base64 }} label={label} />}
    </QueryBoundary>
  );
}

/** Shows a file that must not stay on this phone. */
export function RemoteFileViewer({ fileKey, mime, label }: FileViewerProps): ReactElement {
  return (
    <QueryBoundary query={useRemoteFileContentQuery(fileKey)} skeleton={skeleton}>
      {(base64) => <ContentViewer key={fileKey} content={{ mime, base64 }} label={label} />}
    </QueryBoundary>
  );
}
