import {screen} from '@testing-library/react-native';

import {selectRadio} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {BASE_COLORS} from '../../themes/palettes';
import {AppearanceScreen} from './AppearanceScreen';

it('applies the dark theme immediately', async () => {
  await renderScreen(AppearanceScreen);

  await selectRadio('Dark');

  expect(screen.getByText('Appearance')).toHaveStyle({
    color: BASE_COLORS.dark.text,
  });
});

it('keeps the mode and the accent after a restart', async () => {
  const {adapters} = await renderScreen(AppearanceScreen);
  await selectRadio('Light');
  await selectRadio('Purple');
  await screen.unmount();

  await renderScreen(AppearanceScreen, {adapters, isSeeded: false});

  expect(screen.getByRole('radio', {name: 'Light'})).toBeChecked();
  expect(screen.getByRole('radio', {name: 'Purple'})).toBeChecked();
});
