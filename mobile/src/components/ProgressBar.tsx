import type { ReactElement } from 'react';
import { View } from 'react-native';

/** `fraction` is between 0 and 1; `label` is read by screen readers. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-divider"
    >
      <View className="h-2 rounded-full bg-progress" style={{ width: `${percent}%` }} />
    </View>
  );
}
