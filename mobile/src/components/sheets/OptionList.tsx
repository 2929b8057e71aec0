import { matchesSearchText } from '@qafila/domain';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { SearchField } from '../forms/SearchField';
import { Icon } from '../Icon';
import { NoSearchResults } from '../states/NoSearchResults';
import { Touchable } from '../Touchable';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 20;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionListProps<Value> {
  options: Option<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

export function OptionList<Value>({ options, selectedValue, onSelect }: OptionListProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(({ label, description = '' }) =>
    matchesSearchText(`${label} ${description}`, searchText),
  );

  return (
    <>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && <SearchField value={searchText} onChange={setSearchText} />}
      {matchingOptions.length === 0 && <NoSearchResults />}
      <View className="gap-1">
        {matchingOptions.map(({ value, label, description }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={String(value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              className={clsx(
                'min-h-14 flex-row items-center gap-3 rounded-input px-4 py-2',
                isSelected ? 'bg-primaryContainer' : 'bg-surface',
              )}
            >
              <View className="flex-1">
                <AppText variant="item" color={isSelected ? 'primary' : 'text'}>
                  {label}
                </AppText>
                {description ? (
                  <AppText variant="secondary" color="textMuted">
                    {description}
                  </AppText>
                ) : null}
              </View>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isSelected ? 'primary' : 'outline'}
              />
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
