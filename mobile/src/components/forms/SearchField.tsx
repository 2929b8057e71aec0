import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

import { useInputStyle } from './useInputStyle';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  label?: string;
}

export function SearchField({ value, onChange, label }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-2 rounded-hero border border-outline bg-surface ps-4">
      <Icon name="search" size={20} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label ?? t('common.search')}
        placeholder={label ?? t('common.search')}
        placeholderTextColor={colors.textMuted}
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        className="min-h-12 min-w-0 flex-1"
        style={useInputStyle(value)}
      />
      {value !== '' && (
        <IconButton icon="close-circle" variant="text" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}
