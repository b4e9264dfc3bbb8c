import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';

import {spacing} from '../theme';
import {BottomSheet} from './BottomSheet';
import type {Option} from './Chip';
import {Field, useFieldStyles, type FieldProps} from './Field';
import {Icon} from './Icon';
import {RadioList} from './RadioList';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
}

/** A button, named "label: selection", that opens `options` in a bottom sheet. */
export function SelectField<Value>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  placeholder,
  disabled,
}: SelectFieldProps<Value>) {
  const {t} = useTranslation();
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selection = options.find(option => option.value === value);
  const text = selection?.label ?? placeholder ?? t('common.selectPlaceholder');

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[
          fieldStyles.box,
          disabled && fieldStyles.readOnly,
          Boolean(error) && fieldStyles.invalid,
        ]}>
        <Text color={selection ? 'text' : 'textSecondary'} style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      <BottomSheet
        visible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}>
        <RadioList
          label={label}
          options={options}
          value={value}
          onChange={selectedValue => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
        />
      </BottomSheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, paddingVertical: spacing.sm},
});
