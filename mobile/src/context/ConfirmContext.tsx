import { createContext, useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { ConfirmDialog, type ConfirmOptions } from '../components/ConfirmDialog';
import { useRequiredContext } from '../hooks/useRequiredContext';

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

interface PendingConfirmation {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setConfirmation({ options, resolve }));
  }, []);

  function handleAnswer(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      <View className="flex-1" collapsable={false} aria-hidden={confirmation !== null}>
        {children}
      </View>
      {confirmation && <ConfirmDialog {...confirmation.options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}
