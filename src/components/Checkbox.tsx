import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {FieldError} from './Field';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface CheckboxProps {
  label: string;
  description?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  error?: string;
}

export function Checkbox({
  label,
  description,
  checked,
  onChange,
  error,
}: CheckboxProps) {
  const uncheckedColor = error ? 'error' : 'textSecondary';
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={styles.row}>
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          size={26}
          color={checked ? 'primary' : uncheckedColor}
        />
        <View style={styles.texts}>
          <Text>{label}</Text>
          {description ? <Text variant="secondary">{description}</Text> : null}
        </View>
      </Touchable>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm},
  texts: {flex: 1, justifyContent: 'center'},
});
