import DateTimePicker from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {ThemeProvider} from '../../theme';
import {DatePicker} from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker() {
  const callbacks = {onConfirm: jest.fn(), onCancel: jest.fn()};
  render(
    <DatePicker
      title="Fecha de nacimiento"
      value="1968-03-01"
      {...callbacks}
    />,
    {wrapper: ThemeProvider},
  );
  return {...callbacks, picker: screen.UNSAFE_getByType(DateTimePicker)};
}

it('opens on the given calendar date in the local zone', () => {
  const {picker} = renderPicker();

  expect(picker.props.value).toEqual(new Date(1968, 2, 1, 12));
});

it('returns the local calendar date, not the UTC one', () => {
  const {onConfirm, picker} = renderPicker();

  fireEvent(picker, 'valueChange', {}, new Date(1990, 11, 31, 23));
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', {name: 'Listo'}));
  }

  expect(onConfirm).toHaveBeenCalledWith('1990-12-31');
});

it('reports a dismissal', () => {
  const {onCancel, picker} = renderPicker();

  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', {name: 'Cerrar'}));
  } else {
    fireEvent(picker, 'dismiss');
  }

  expect(onCancel).toHaveBeenCalled();
});
