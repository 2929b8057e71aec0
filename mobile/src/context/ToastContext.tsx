import { createContext, useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastProps } from '../components/Toast';
import { useRequiredContext } from '../hooks/useRequiredContext';

const TOAST_DURATION_MS = { success: 3500, error: 7000 };

type ShowToast = (message: string, tone?: ToastProps['tone']) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const showToast = useCallback<ShowToast>((message, tone = 'success') => setToast({ message, tone }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}
