import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { readDraftText, writeDraftText } from '../../../services/local/conversationStore';

/** Keeps a disk write out of each keystroke. */
const SAVE_DELAY_MS = 500;

/** The composer's text, which survives leaving the thread and a restart. */
export function useDraftText(conversationId: string): [text: string, setText: (text: string) => void] {
  const { isInForeground } = useServices();
  const { database } = useSession();
  const [text, setText] = useState(() => readDraftText(database, conversationId));
  const saveDraft = useEffectEvent(() => writeDraftText(database, conversationId, text));

  useEffect(() => {
    // A sent draft is deleted at once, so that a restart cannot offer it for sending again.
    if (!text) return saveDraft();
    const timer = setTimeout(() => saveDraft(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  // Timers pause in the background, where the system can kill the app.
  useEffect(() => isInForeground.subscribe(() => saveDraft()), [isInForeground]);
  useEffect(() => () => saveDraft(), []);

  return [text, setText];
}
