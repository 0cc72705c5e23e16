import {screen} from '@testing-library/react-native';

import {renderScreen} from '../../../test/render';
import {UrgentHelpScreen} from './UrgentHelpScreen';

it('lists the emergency signs with their sources', async () => {
  await renderScreen(UrgentHelpScreen);

  expect(screen.getByText('Pain down both legs')).toBeOnTheScreen();
  expect(screen.getByText(/Based on published guidance/)).toBeOnTheScreen();
});
