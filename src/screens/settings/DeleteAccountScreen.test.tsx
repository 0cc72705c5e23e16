import {screen} from '@testing-library/react-native';

import {buildPainEntry} from '../../../test/factories';
import {
  pressButton,
  pressSheetButton,
  typeText,
} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {requestAccountDeletion} from '../../api/account/accountService';
import {DeleteAccountScreen} from './DeleteAccountScreen';

jest.mock('../../api/account/accountService');

async function submitConfirmation(text: string) {
  await renderScreen(DeleteAccountScreen);
  await pressSheetButton('Continue to delete');
  await typeText('Type DELETE to confirm', text);
  await pressButton('Delete my account');
}

it.each(['', 'DELET', 'delete'])('rejects the confirmation %j', async text => {
  await submitConfirmation(text);

  expect(screen.getByRole('alert')).toHaveTextContent(/in capital letters/);
  expect(requestAccountDeletion).not.toHaveBeenCalled();
});

it.each(['DELETE', ' DELETE '])('accepts the confirmation %j', async text => {
  await submitConfirmation(text);

  expect(requestAccountDeletion).toHaveBeenCalledTimes(1);
});

it('offers the export first', async () => {
  const {adapters} = await renderScreen(DeleteAccountScreen, {
    records: {painEntries: [buildPainEntry()]},
  });

  await pressButton('Export my data');

  expect(adapters.sharing.sharedFiles).toHaveLength(1);
});

it('offers no export to a user without entries', async () => {
  await renderScreen(DeleteAccountScreen, {user: {eligibleAt: null}});

  expect(screen.queryByText('Export my data')).toBeNull();
});
