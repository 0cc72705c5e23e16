import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime} from './render';

const DOUBLE_TAP_INTERVAL_MS = 80;

/** Presses a control and renders the result of its asynchronous handler. */
export async function pressControl(
  name: string | RegExp,
  role: string,
): Promise<void> {
  await fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl(name, 'button');
}

export async function doubleTapButton(name: string | RegExp): Promise<void> {
  const button = screen.getByRole('button', {name});
  await fireEvent.press(button);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await fireEvent.press(button);
  await advanceTime(0);
}
