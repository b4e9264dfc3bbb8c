import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {Button} from './Button';

function renderPendingButton() {
  let resolvePress = () => {};
  const onPress = jest.fn(
    () => new Promise<void>(resolve => (resolvePress = resolve)),
  );
  render(<Button label="Pagar" onPress={onPress} />);
  return {onPress, finishPress: () => act(async () => resolvePress())};
}

it('ignores a second tap that arrives before the next render', () => {
  const {onPress} = renderPendingButton();
  const button = screen.getByRole('button');

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('is busy until the promise of onPress settles', async () => {
  const {finishPress} = renderPendingButton();

  fireEvent.press(screen.getByRole('button'));
  expect(screen.getByRole('button')).toBeBusy();
  await finishPress();

  expect(screen.getByRole('button')).toBeEnabled();
});
