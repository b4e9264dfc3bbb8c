import {useState, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';

import {spacing} from '../theme';
import {Field, useFieldStyles, type FieldProps} from './Field';
import {Text} from './Text';

export const CODE_LENGTH = 6;

interface CodeFieldProps
  extends FieldProps,
    Pick<TextInputProps, 'autoFocus' | 'readOnly' | 'onSubmitEditing'> {
  ref?: Ref<TextInput>;
  value: string;
  /** Receives digits only, at most `CODE_LENGTH` of them. */
  onChangeText: (code: string) => void;
  /** Outlines the boxes when the error is explained elsewhere. */
  invalid?: boolean;
}

/** Six boxes drawn under one real input, so that paste and autofill work. */
export function CodeField({
  label,
  hint,
  error,
  invalid = Boolean(error),
  value,
  onChangeText,
  ...props
}: CodeFieldProps) {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  // `maxLength` would cut a pasted "012 345" before its space is removed.
  function handleChangeText(text: string) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code !== value) {
      onChangeText(code);
    }
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.box,
                invalid
                  ? fieldStyles.invalid
                  : index === activeIndex && fieldStyles.focused,
              ]}>
              <Text variant="heading">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          selectionColor="transparent"
          {...props}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: {flexDirection: 'row', gap: spacing.sm},
  box: {flex: 1, justifyContent: 'center', paddingHorizontal: 0},
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: {...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent'},
});
