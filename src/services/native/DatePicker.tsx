import DateTimePicker from '@react-native-community/datetimepicker';
import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {BottomSheet, Button} from '../../components';
import {useLanguage} from '../../i18n';
import {toCalendarDate} from '../../utils/dates';
import type {DatePickerProps} from '../views';

// Noon keeps the day the same where the picker and Hermes disagree about a past UTC offset.
const parseCalendarDate = (date: string) => parseISO(`${date}T12:00:00`);

function getRangeProps({minimumDate, maximumDate}: DatePickerProps) {
  return {
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
  };
}

function AndroidDatePicker(props: DatePickerProps) {
  // The library reopens its dialog whenever one of these props changes.
  const [dialogProps] = useState(() => ({
    ...getRangeProps(props),
    value: parseCalendarDate(props.value),
    onValueChange: (_event: unknown, date: Date) =>
      props.onConfirm(toCalendarDate(date)),
    onDismiss: props.onCancel,
  }));
  return <DateTimePicker mode="date" {...dialogProps} />;
}

function IosDatePicker(props: DatePickerProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const [selectedDate, setSelectedDate] = useState(props.value);
  return (
    <BottomSheet visible title={props.title} onClose={props.onCancel}>
      <DateTimePicker
        mode="date"
        display="spinner"
        locale={language}
        {...getRangeProps(props)}
        value={parseCalendarDate(selectedDate)}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
        style={styles.picker}
      />
      <Button
        label={t('common.done')}
        onPress={() => props.onConfirm(selectedDate)}
      />
    </BottomSheet>
  );
}

export const DatePicker =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
