import { clsx } from 'clsx';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { FieldProps } from '../../hooks/useForm';
import { AppText } from '../AppText';

import { FieldFrame } from './FieldFrame';
import { useInputStyle } from './useInputStyle';

export interface TextFieldProps extends FieldProps<string>, Omit<TextInputProps, keyof FieldProps<string>> {
  label: string;
  hint?: string;
  trailing?: ReactNode;
}

/** In a single-line field without `onSubmitEditing`, the return key moves to the next field. */
const NEXT_FIELD_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export function TextField({
  label,
  hint,
  error,
  trailing,
  onChange,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame error={error} hint={hint} isFocused={isFocused}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="flex-1 px-3.5 py-1.5"
        onPress={() => inputRef.current?.focus()}
      >
        <AppText aria-hidden variant="label" color={error ? 'error' : 'textMuted'}>
          {label}
        </AppText>
        <TextInput
          {...(!inputProps.multiline && !inputProps.onSubmitEditing && NEXT_FIELD_PROPS)}
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          className={clsx('p-0', inputProps.multiline ? 'max-h-56 min-h-24' : 'min-h-6')}
          style={[useInputStyle(inputProps.value), inputProps.style]}
        />
      </Pressable>
      {trailing}
    </FieldFrame>
  );
}
