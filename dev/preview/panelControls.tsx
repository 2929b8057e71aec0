import { useObservable } from '@qafila/mobile/src/hooks/useObservable';
import { getColorVariables } from '@qafila/mobile/src/theme/libraryThemes';
import { LIGHT_COLORS } from '@qafila/mobile/src/theme/tokens';
import type { WritableObservable } from '@qafila/mobile/src/utils/createObservable';
import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, Switch, Text, View } from 'react-native';

/** The panel is outside the app's ThemeProvider, so it sets the colour variables itself. */
export const PANEL_COLORS = vars(getColorVariables(LIGHT_COLORS));

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-2 rounded-input bg-surface p-3">
      <Text className="font-bold text-text">{title}</Text>
      {children}
    </View>
  );
}

export function PanelButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable role="button" onPress={() => onPress()} className="rounded-lg bg-primaryContainer px-3 py-2">
      <Text className="font-semibold text-primary">{label}</Text>
    </Pressable>
  );
}

export function PanelSwitch({
  label,
  observable,
}: {
  label: string;
  observable: WritableObservable<boolean>;
}): ReactElement {
  return (
    <View className="flex-row items-center justify-between">
      <Text className="text-text">{label}</Text>
      <Switch aria-label={label} value={useObservable(observable)} onValueChange={observable.setValue} />
    </View>
  );
}
