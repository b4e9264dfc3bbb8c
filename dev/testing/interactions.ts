import {act, fireEvent, screen} from '@testing-library/react-native';

import {navigationRef} from '../../src/navigation/navigationRef';
import {advanceTime} from './renderApp';
import type {TestDevice} from './testDevice';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', {name});
}

/** Presses the control with `role` and `name`, and renders what follows. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
}

/** Also renders the responses to the requests of a screen that the press opens. */
export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
  await advanceTime();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function setIsConnected(
  {services}: Pick<TestDevice, 'services'>,
  value: boolean,
) {
  act(() => services.network.isConnected.setValue(value));
  await advanceTime();
}

export function getCurrentScreenName() {
  return navigationRef.getCurrentRoute()?.name;
}
