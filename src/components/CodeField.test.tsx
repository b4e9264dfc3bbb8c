import {fireEvent, render, screen} from '@testing-library/react-native';

import {CodeField} from './CodeField';

it.each(['012 345', '012-345', 'Tu código: 012345', '0123456'])(
  'reads the pasted text %p as 012345',
  text => {
    const onChangeText = jest.fn();
    render(<CodeField label="Código" value="" onChangeText={onChangeText} />);

    fireEvent.changeText(screen.getByLabelText('Código'), text);

    expect(onChangeText).toHaveBeenCalledWith('012345');
  },
);
