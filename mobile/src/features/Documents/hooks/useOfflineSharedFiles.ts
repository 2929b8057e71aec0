import { useQueries } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useSession } from '../../../context/SessionContext';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useMemberToursQuery } from '../../Trip/hooks/tripQueries';
import { useOfflineTours } from '../../Trip/hooks/useOfflineTours';
import { isSavedOffline } from '../isSavedOffline';

import { getReadinessQueryOptions } from './documentQueries';
import { getSharedFilesQueryOptions } from './sharedFileQueries';

/** Keeps the phone's copies equal to the user's shared files. A failed download is repeated each minute. */
export function useOfflineSharedFiles(): void {
  const { http, files, reportUnexpectedError } = useSession();
  const now = useCurrentTime();
  const memberToursQuery = useMemberToursQuery();
  const tours = useOfflineTours();
  const listQueries = useQueries({ queries: tours.map(({ id }) => getSharedFilesQueryOptions(http, id)) });
  const queries = [memberToursQuery, ...listQueries];
  const updatedAtMs = Math.max(...queries.map(({ dataUpdatedAt }) => dataUpdatedAt));

  // Documents lists the files under the party's names, so those must be on the phone too.
  const pilgrimTours = tours.filter(({ membership }) => membership.role === 'pilgrim');
  useQueries({ queries: pilgrimTours.map(({ id }) => getReadinessQueryOptions(http, id)) });

  const syncFiles = useEffectEvent(() => {
    const keys = tours
      .flatMap((tour, index) => listQueries[index]?.data?.filter((file) => isSavedOffline(file, tour)) ?? [])
      .map(({ fileKey }) => fileKey);
    if (queries.every(({ data }) => data !== undefined)) files.deleteFilesExcept('sharedFiles', keys);
    for (const key of keys) files.downloadFile('sharedFiles', key).catch(reportUnexpectedError);
  });

  useEffect(() => syncFiles(), [updatedAtMs, now]);
}
