import { useEffect, useEffectEvent, useState } from 'react';

import { useSession } from '../../../context/SessionContext';
import { deleteStoredValue, readStoredValue, writeStoredValue } from '../../../services/local/keyValueStore';

/** Keeps a disk write out of each keystroke. */
const SAVE_DELAY_MS = 500;

/** The composer's text, which survives leaving the thread and a restart. */
export function useDraftText(conversationId: string): [text: string, setText: (text: string) => void] {
  const { database } = useSession();
  const key = `draft/${conversationId}`;
  const [text, setText] = useState(() => readStoredValue(database, key) ?? '');
  const saveDraft = useEffectEvent(() =>
    text ? writeStoredValue(database, key, text) : deleteStoredValue(database, key),
  );

  useEffect(() => {
    // A sent draft is deleted at once, so that a restart cannot offer it for sending again.
    if (!text) return saveDraft();
    const timer = setTimeout(() => saveDraft(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  useEffect(() => () => saveDraft(), []);

  return [text, setText];
}
