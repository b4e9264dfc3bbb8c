import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime} from './renderApp';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime();
  await advanceTime();
}

/** Presses a day, a slot or a chip. */
export async function pressRadio(name: string | RegExp) {
  fireEvent.press(screen.getByRole('radio', {name}));
  await advanceTime();
}
