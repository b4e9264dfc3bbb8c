import {Fragment} from 'react';
import {View} from 'react-native';

import type {Option} from './Chip';
import {Divider} from './Divider';
import {Icon} from './Icon';
import {ListRow} from './ListRow';

interface RadioListProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Fragment key={String(option.value)}>
            {index > 0 && <Divider />}
            <ListRow
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              subtitle={option.description}
              onPress={() => onChange(option.value)}
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={isSelected ? 'primary' : 'textSecondary'}
                />
              }
            />
          </Fragment>
        );
      })}
    </View>
  );
}
