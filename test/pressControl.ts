import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime} from './render';

/** Presses a control and renders the result of its asynchronous handler. */
export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  await fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime(0);
}
