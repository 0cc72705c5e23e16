import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import {advanceTime} from './render';

const DOUBLE_TAP_INTERVAL_MS = 80;
const SHEET_TRANSITION_MS = 500;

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

/** Presses a button and waits for the sheet that it opens or closes. */
export async function pressSheetButton(name: string | RegExp): Promise<void> {
  await pressButton(name);
  await advanceTime(SHEET_TRANSITION_MS);
}

export function selectRadio(name: string): Promise<void> {
  return pressControl(name, 'radio');
}

export async function typeText(
  label: string | RegExp,
  text: string,
): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Sets the value of an open date or time picker. */
export async function pickInstant(
  label: string,
  timestamp: string,
): Promise<void> {
  await fireEvent(screen.getByLabelText(label), 'change', new Date(timestamp));
  await advanceTime(0);
}

export async function emitAppState(status: AppStateStatus): Promise<void> {
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  await act(() => calls.forEach(([, listener]) => listener(status)));
  await advanceTime(0);
}
