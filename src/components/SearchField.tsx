import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

import {useIsLargeText, useTheme} from '../theme';
import {useFieldStyles} from './Field';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** Names the field for screen readers, and replaces `placeholder`, which large text would cut. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({label, placeholder, ...props}: SearchFieldProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useFieldStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.box}>
      <Icon name="search-outline" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        placeholder={isLargeText ? label : placeholder}
        placeholderTextColor={colors.textSecondary}
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <View style={styles.trailing}>
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}
