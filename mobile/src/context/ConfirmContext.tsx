import {
  createContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Keyboard, View } from 'react-native';

import { ConfirmDialog, type ConfirmOptions } from '../components/ConfirmDialog';
import { useRequiredContext } from '../hooks/useRequiredContext';

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

interface PendingConfirmation {
  /** Identifies the component that asked. */
  requesterId: string;
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Dispatch<SetStateAction<PendingConfirmation | null>> | null>(null);

/** The dialog closes without an answer when the calling component unmounts, as after a save or a forced sign-out. */
export function useConfirm(): RequestConfirmation {
  const setConfirmation = useRequiredContext(ConfirmContext, 'ConfirmProvider');
  const requesterId = useId();

  useEffect(
    () => () => setConfirmation((confirmation) => (confirmation?.requesterId === requesterId ? null : confirmation)),
    [requesterId, setConfirmation],
  );

  return (options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setConfirmation({ requesterId, options, resolve }));
  };
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);

  function handleAnswer(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  }

  return (
    <ConfirmContext value={setConfirmation}>
      <View className="flex-1" collapsable={false} aria-hidden={confirmation !== null}>
        {children}
      </View>
      {confirmation && <ConfirmDialog {...confirmation.options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}
