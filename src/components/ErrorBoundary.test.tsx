import {fireEvent, render, screen} from '@testing-library/react-native';

import '../i18n';
import {ErrorBoundary} from './ErrorBoundary';
import {Text} from './Text';

it('mounts the app again when the patient restarts it', () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <Text>Estudios</Text>;
  }
  render(
    <ErrorBoundary onError={() => {}}>
      <Content />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', {name: 'Reiniciar'}));

  expect(screen.getByText('Estudios')).toBeOnTheScreen();
});
