import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';

import {useIsLargeText, useTheme} from '../theme';
import {Field, useFieldStyles, type FieldProps} from './Field';
import {Icon, type IconName} from './Icon';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** An `IconButton` at the end of the input. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useFieldStyles();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          props.readOnly && styles.readOnly,
          error ? styles.invalid : isFocused && styles.focused,
        ]}>
        {icon && !isLargeText && <Icon name={icon} size={20} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          {...props}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}
