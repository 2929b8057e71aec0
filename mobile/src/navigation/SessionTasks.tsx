import { useProfileSync } from '../features/Account/hooks/useProfileSync';
import { useChatSync } from '../features/Chat/hooks/useChatSync';
import { useOfflineSharedFiles } from '../features/Documents/hooks/useOfflineSharedFiles';
import { useHelpUpdates } from '../features/Help/hooks/useHelpUpdates';
import { useLocationUpdates } from '../features/Map/hooks/useLocationUpdates';
import { useSharingMaintenance } from '../features/Map/hooks/useSharingMaintenance';
import { usePushNavigation } from '../features/Push/hooks/usePushNavigation';
import { usePushRegistration } from '../features/Push/hooks/usePushRegistration';
import { useReceiptUpdates } from '../features/Receipts/hooks/useReceiptUpdates';
import { useRelay } from '../features/Relay/hooks/useRelay';
import { useRequestUpdates } from '../features/Requests/hooks/useRequestUpdates';
import { useOfflinePrayerAudio } from '../features/Rituals/hooks/useOfflinePrayerAudio';
import { useOfflineRosterCache } from '../features/Roster/hooks/useOfflineRosterCache';
import { useFormerTourCleanup } from '../features/Trip/hooks/useFormerTourCleanup';
import { useOfflineTourCache } from '../features/Trip/hooks/useOfflineTourCache';
import { useTourUpdates } from '../features/Trip/hooks/useTourUpdates';
import { useQueryCatchUp } from '../hooks/useQueryCatchUp';
import { useTemporaryFileCleanup } from '../hooks/useTemporaryFileCleanup';

/** Work that runs for as long as a user is signed in, whatever the screen. */
export function SessionTasks(): null {
  useTemporaryFileCleanup();
  useFormerTourCleanup();
  useQueryCatchUp();
  useProfileSync();

  usePushRegistration();
  usePushNavigation();

  useTourUpdates();
  useRequestUpdates();
  useReceiptUpdates();
  useLocationUpdates();
  useHelpUpdates();

  useChatSync();
  useRelay();
  useSharingMaintenance();

  useOfflineTourCache();
  useOfflineRosterCache();
  useOfflinePrayerAudio();
  useOfflineSharedFiles();

  return null;
}
