import {screen} from '@testing-library/react-native';

import {renderScreen} from '../../../test/render';
import {DisclaimerScreen} from './DisclaimerScreen';

it('shows the disclaimer and who the app is not for', async () => {
  await renderScreen(DisclaimerScreen);

  expect(screen.getByText(/does not replace advice/)).toBeOnTheScreen();
  expect(screen.getByText('People under 18')).toBeOnTheScreen();
});
