import {fireEvent, screen} from '@testing-library/react-native';

import {pressButton} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {selectAppStage} from '../../store/app/selectors';
import {DisclaimerConsentScreen} from './DisclaimerConsentScreen';

function renderConsent() {
  return renderScreen(DisclaimerConsentScreen, {
    user: {disclaimerAcceptedAt: null},
  });
}

test('shows the medical disclaimer', async () => {
  await renderConsent();

  expect(screen.getByText(/does not replace advice/)).toBeOnTheScreen();
});

test('requires explicit acceptance', async () => {
  const {store} = await renderConsent();

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Tick the box to continue.',
  );
  expect(selectAppStage(store.getState())).toBe('disclaimer');
});

test('acceptance leads to goals setup', async () => {
  const {store} = await renderConsent();
  await fireEvent.press(screen.getByRole('checkbox'));

  await pressButton('Continue');

  expect(selectAppStage(store.getState())).toBe('goalsSetup');
});

test('shows a failed write', async () => {
  const {adapters} = await renderConsent();
  await fireEvent.press(screen.getByRole('checkbox'));
  adapters.storage.failOnce('write');

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
});
