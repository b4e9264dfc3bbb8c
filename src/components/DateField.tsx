import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useServices} from '../context/ServicesContext';
import {useLanguage} from '../i18n';
import {
  insertDateSeparators,
  isCalendarDate,
  parseDateInput,
} from '../utils/dateInput';
import {formatDate, toCalendarDate} from '../utils/dates';
import {IconButton} from './IconButton';
import {TextField, type TextFieldProps} from './TextField';

interface DateFieldProps extends Omit<TextFieldProps, 'onChange'> {
  /** `YYYY-MM-DD`, or the typed text while it is not a date: see `isCalendarDate`. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
}

/** A date that can be typed, which suits distant years, or picked in the calendar. */
export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...props
}: DateFieldProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {DatePicker} = useServices();
  const [typedText, setTypedText] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDate = isCalendarDate(value);

  function getDisplayedText() {
    if (!isDate) {
      return value;
    }
    // Reformatting "1/3/1978" while it is edited would move the caret.
    return parseDateInput(typedText, language) === value
      ? typedText
      : formatDate(value, 'numericDate', language);
  }

  function handleChangeText(rawText: string) {
    const text = insertDateSeparators(rawText);
    setTypedText(text);
    onChange(parseDateInput(text, language) ?? text);
  }

  return (
    <>
      <TextField
        inputMode="numeric"
        placeholder={t('common.dateField.placeholder')}
        // Spelling the month out reveals a swapped day and month.
        hint={isDate ? formatDate(value, 'longDate', language) : undefined}
        {...props}
        value={getDisplayedText()}
        onChangeText={handleChangeText}
        trailing={
          <IconButton
            icon="calendar-outline"
            label={t('common.dateField.openCalendar')}
            onPress={() => {
              Keyboard.dismiss();
              setIsPickerOpen(true);
            }}
          />
        }
      />
      {isPickerOpen && (
        <DatePicker
          title={props.label}
          value={isDate ? value : maximumDate ?? toCalendarDate(Date.now())}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
