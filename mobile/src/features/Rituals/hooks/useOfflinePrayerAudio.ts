import type { TourContent } from '@qafila/domain';
import { useQueries } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useSession } from '../../../context/SessionContext';
import { useCatchUp } from '../../../hooks/useCatchUp';
import { getTourContentQueryOptions, useMemberToursQuery } from '../../Trip/hooks/tripQueries';
import { useOfflineTours } from '../../Trip/hooks/useOfflineTours';

function collectAudioKeys(queries: { data: TourContent | undefined }[]): { keys: string[]; isComplete: boolean } {
  return {
    keys: queries.flatMap(({ data }) => data?.rituals ?? []).flatMap(({ audioKey }) => audioKey ?? []),
    isComplete: queries.every(({ data }) => data !== undefined),
  };
}

/** Downloads the recordings of the user's tours before a screen asks for them, and deletes those no longer used. */
export function useOfflinePrayerAudio(): void {
  const { http, files, reportUnexpectedError } = useSession();
  const areToursLoaded = useMemberToursQuery().data !== undefined;
  const { keys, isComplete } = useQueries({
    queries: useOfflineTours().map(({ id }) => getTourContentQueryOptions(http, id)),
    combine: collectAudioKeys,
  });

  // One at a time, so that a weak connection completes some files instead of starting all of them.
  const downloadRecordings = useCallback(async () => {
    for (const key of keys) await files.downloadFile('audio', key).catch(reportUnexpectedError);
  }, [files, keys, reportUnexpectedError]);

  useEffect(() => void downloadRecordings(), [downloadRecordings]);
  useCatchUp(() => void downloadRecordings());

  useEffect(() => {
    if (areToursLoaded && isComplete) files.deleteFilesExcept('audio', keys);
  }, [areToursLoaded, isComplete, files, keys]);
}
