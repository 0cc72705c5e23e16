import {screen} from '@testing-library/react-native';

import {pressSheetButton} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {Button} from '../Button';
import {Sheet} from './Sheet';
import {useSheet} from './useSheet';

function TwoSheets() {
  const first = useSheet();
  const second = useSheet();
  return (
    <>
      <Button
        label="Open both"
        onPress={() => [first, second].forEach(sheet => sheet.open({}))}
      />
      {first.params && (
        <Sheet control={first} title="First">
          <Button label="Close second" onPress={second.close} />
        </Sheet>
      )}
      {second.params && <Sheet control={second} title="Second" />}
    </>
  );
}

beforeEach(async () => {
  await renderScreen(TwoSheets);
  await pressSheetButton('Open both');
});

test('only the first of two open sheets is presented', () => {
  expect(screen.getByRole('heading')).toHaveTextContent('First');
});

test('the second sheet is presented when the first has closed', async () => {
  await pressSheetButton('Close');
  expect(screen.getByRole('heading')).toHaveTextContent('Second');
});

test('a sheet that closes while it is queued does not block later sheets', async () => {
  await pressSheetButton('Close second');
  await pressSheetButton('Close');
  await pressSheetButton('Open both');
  expect(screen.getByRole('heading')).toHaveTextContent('First');
});
