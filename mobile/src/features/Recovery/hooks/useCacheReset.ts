import { useServices } from '../../../context/ServicesContext';
import { openAccountDatabase } from '../../../db/accountDatabase';
import { useObservable } from '../../../hooks/useObservable';
import { createPersistOptions } from '../../../services/session/queryCache';
import { useAppSelector } from '../../../store/hooks';

/**
 * Returns a function that deletes the cached server data, which can cause the same error on every launch.
 * Returns null while signed out or offline, when the data could not be fetched again.
 */
export function useCacheReset(): (() => Promise<void>) | null {
  const services = useServices();
  const userId = useAppSelector((state) => state.auth.user?.id);
  const isOnline = useObservable(services.isOnline);
  if (!userId || !isOnline) return null;

  return async () => {
    const { persister } = createPersistOptions(openAccountDatabase(services.sqlite, userId), () => false);
    await persister.removeClient();
  };
}
