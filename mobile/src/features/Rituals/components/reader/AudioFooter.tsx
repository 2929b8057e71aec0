import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, IconText, ProgressBar } from '../../../../components';
import { useSavedFile } from '../../../../hooks/useSavedFile';
import { hasErrorCode } from '../../../../services/api/ApiError';

import { PlaybackControls } from './PlaybackControls';
import { PrayerPager, type PagerActions } from './PrayerPager';

interface AudioFooterProps extends PagerActions {
  audioKey: string;
  title: string;
}

/** The reader's footer for a prayer with a recording: the player, or the state of the download. */
export function AudioFooter({ audioKey, title, ...pagerActions }: AudioFooterProps): ReactElement {
  const { t } = useTranslation();
  const file = useSavedFile('audio', audioKey);

  if (file.status === 'saved') return <PlaybackControls track={{ uri: file.uri, title }} {...pagerActions} />;

  if (file.status === 'downloading') {
    return (
      <>
        <ProgressBar fraction={file.progress} label={t('rituals.audio.downloading')} />
        <PrayerPager {...pagerActions}>
          <IconText icon="cloud-download-outline" text={t('rituals.audio.downloading')} />
        </PrayerPager>
      </>
    );
  }

  const isOffline = hasErrorCode(file.error, 'OFFLINE');
  return (
    <>
      <Banner tone="warning" message={isOffline ? t('rituals.audio.offline') : t('rituals.audio.downloadFailed')} />
      <PrayerPager {...pagerActions}>
        <Button
          variant="outline"
          size="compact"
          icon="refresh"
          label={t('common.retry')}
          className="px-5"
          onPress={file.retryDownload}
        />
      </PrayerPager>
    </>
  );
}
