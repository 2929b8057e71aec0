import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useHardwareBack } from '../hooks/useHardwareBack';
import { useScreenReaderMessage } from '../hooks/useScreenReaderMessage';

import { AppText } from './AppText';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { IconTile } from './IconTile';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const cancelDialog = (): void => onAnswer(false);
  useHardwareBack(cancelDialog);
  useScreenReaderMessage(title);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={cancelDialog}
      className="absolute inset-0 bg-scrim/60"
    >
      <ScrollView contentContainerClassName="grow justify-center px-6 py-16">
        <FadeIn>
          <View className="gap-3 rounded-hero bg-surface p-6">
            <View className="items-center gap-2 pb-2">
              <IconTile
                icon={isDestructive ? 'alert-circle' : 'help-circle'}
                tone={isDestructive ? 'error' : 'primary'}
              />
              <AppText role="heading" variant="heading" align="center">
                {title}
              </AppText>
              <AppText color="textMuted" align="center">
                {message}
              </AppText>
            </View>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button label={cancelLabel ?? t('common.notNow')} variant="outline" onPress={cancelDialog} />
          </View>
        </FadeIn>
      </ScrollView>
    </View>
  );
}
