import {useEffect, useState} from 'react';
import {Button, Text, TextInput, View} from 'react-native';
import type {DatePickerProps, PdfViewProps} from '../../src/services/views';

/** Shows the file's name in place of its pages. */
export function FakePdfView({file, accessibilityLabel, onLoad}: PdfViewProps) {
  useEffect(() => onLoad?.(1), [file, onLoad]);
  return (
    <View testID="pdf-view" accessibilityLabel={accessibilityLabel}>
      <Text>{file.name}</Text>
    </View>
  );
}

/** Takes the date as `YYYY-MM-DD` text. */
export function FakeDatePicker({value, onConfirm, onCancel}: DatePickerProps) {
  const [date, setDate] = useState(value);
  return (
    <View>
      <TextInput
        testID="date-picker-input"
        value={date}
        onChangeText={setDate}
      />
      <Button
        testID="date-picker-confirm"
        title="OK"
        onPress={() => onConfirm(date)}
      />
      <Button testID="date-picker-cancel" title="Cancel" onPress={onCancel} />
    </View>
  );
}
