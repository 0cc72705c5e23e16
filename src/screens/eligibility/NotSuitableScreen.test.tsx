import {act, screen} from '@testing-library/react-native';

import {pressButton} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {markNotSuitable} from '../../store/account/onboardingThunks';
import {selectAppStage} from '../../store/app/selectors';
import {NotSuitableScreen} from './NotSuitableScreen';

jest.mock('../../api/auth/authService', () => ({
  revokeSession: async () => {},
}));

async function renderNotSuitable(options = {needsCrisisAdvice: false}) {
  const rendered = await renderScreen(NotSuitableScreen, {
    user: {eligibleAt: null, disclaimerAcceptedAt: null},
  });
  await act(() => rendered.store.dispatch(markNotSuitable(options)));
  return rendered;
}

test('advises contacting a healthcare provider', async () => {
  await renderNotSuitable();

  expect(
    screen.getByText(/contact your healthcare provider/),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/crisis line/)).toBeNull();
});

test('adds crisis advice when needsCrisisAdvice is set', async () => {
  await renderNotSuitable({needsCrisisAdvice: true});

  expect(screen.getByRole('alert')).toHaveTextContent(
    /emergency services or a crisis line/,
  );
});

test('has no action other than sign-out and deletion', async () => {
  await renderNotSuitable();

  expect(screen.getAllByRole('button')).toHaveLength(2);
});

test('"Delete account" opens DeleteAccount', async () => {
  const {navigationActions} = await renderNotSuitable();

  await pressButton('Delete account');

  expect(navigationActions).toMatchObject([{payload: {name: 'DeleteAccount'}}]);
});

test('"Sign out" ends the session', async () => {
  const {store} = await renderNotSuitable();

  await pressButton(/^Sign out/);

  expect(selectAppStage(store.getState())).toBe('signedOut');
});
