import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface FieldFrameProps {
  error?: string;
  hint?: string;
  isFocused?: boolean;
}

/** The outline of a field, with its error or hint below. */
export function FieldFrame({ error, hint, isFocused, children }: PropsWithChildren<FieldFrameProps>): ReactElement {
  const validClasses = isFocused ? 'border-2 border-primary' : 'border border-outline p-px';
  return (
    <View className="gap-1.5">
      <View
        className={clsx(
          'min-h-[60px] flex-row items-center rounded-input bg-surface',
          error ? 'border-2 border-error' : validClasses,
        )}
      >
        {children}
      </View>
      {error ? (
        <View aria-live="polite" className="flex-row gap-1.5">
          <Icon name="alert-circle" size={18} color="error" />
          <AppText variant="secondary" color="error" className="flex-1">
            {error}
          </AppText>
        </View>
      ) : null}
      {!error && hint ? (
        <AppText variant="secondary" color="textMuted" className="px-1">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
