import {fireEvent, screen} from '@testing-library/react-native';

import {buildPainEntry} from '../../../test/factories';
import {
  doubleTapButton,
  pressButton,
  pressSheetButton,
  typeText,
} from '../../../test/interactions';
import {getDiary, LoggingScreen} from '../../../test/loggingSteps';
import {renderScreen} from '../../../test/render';
import {setTimeZone} from '../../../test/timeZone';

const NOTE_LABEL = 'Add a note (optional)';

async function openPainSheet(now?: string) {
  const rendered = await renderScreen(LoggingScreen, {now});
  await pressSheetButton('Log pain');
  return rendered;
}

async function saveLevel(level: string) {
  await typeText('Pain level', level);
  await pressSheetButton('Save');
}

describe('a new entry', () => {
  test.each([0, 4, 10])('saves slider level %d', async level => {
    const {store} = await openPainSheet();
    await fireEvent(
      screen.getByLabelText('Pain scale', {includeHiddenElements: true}),
      'slidingComplete',
      level,
    );
    await pressSheetButton('Save');
    expect(getDiary(store).painEntries).toMatchObject([{level, note: null}]);
  });

  test.each(['', '11', '-1', '4.5'])('refuses level %j inline', async level => {
    const {store} = await openPainSheet();
    await saveLevel(level);
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose a whole number from 0 to 10.',
    );
    expect(getDiary(store).painEntries).toEqual([]);
  });

  test('refuses a future time inline', async () => {
    const {store} = await openPainSheet();
    await pressButton(/Change$/);
    await pressButton('15 minutes later');
    await saveLevel('4');
    expect(screen.getByRole('alert')).toHaveTextContent(/in the future/);
    expect(getDiary(store).painEntries).toEqual([]);
  });

  test('accepts a note of 500 code points', async () => {
    const {store} = await openPainSheet();
    const note = '🙂'.repeat(500);
    await typeText(NOTE_LABEL, note);
    await saveLevel('4');
    expect(getDiary(store).painEntries).toMatchObject([{note}]);
  });

  test('refuses a note of 501 code points inline', async () => {
    await openPainSheet();
    await typeText(NOTE_LABEL, 'a'.repeat(501));
    await saveLevel('4');
    expect(screen.getByRole('alert')).toHaveTextContent(/This one has 501/);
  });

  test('records the UTC offset of the device', async () => {
    setTimeZone('America/Chicago');
    const {store} = await openPainSheet('2026-01-13T02:25:00.000Z');
    await saveLevel('6');
    expect(getDiary(store).painEntries).toMatchObject([{utcOffsetMin: -360}]);
  });

  test('defaults to now after an entry was saved for yesterday', async () => {
    const {store} = await openPainSheet('2026-01-13T20:00:00.000Z');
    await pressButton(/Change$/);
    await pressButton('A day earlier');
    await saveLevel('6');

    await pressSheetButton('Log pain');
    await saveLevel('3');

    expect(getDiary(store).painEntries).toMatchObject([
      {level: 6, at: '2026-01-12T20:00:00.000Z'},
      {level: 3, at: expect.stringContaining('2026-01-13T20:00')},
    ]);
  });

  test('is saved once on a double tap', async () => {
    const {store} = await openPainSheet();
    await typeText('Pain level', '4');
    await doubleTapButton('Save');
    expect(getDiary(store).painEntries).toHaveLength(1);
  });

  test('stays in the form with an error when the write fails', async () => {
    const {adapters} = await openPainSheet();
    adapters.storage.failOnce('write');
    await saveLevel('4');
    expect(screen.getByRole('alert')).toHaveTextContent(/on this phone/);
    expect(screen.getByLabelText('Pain level')).toHaveDisplayValue('4');
  });

  test('is deleted by Undo', async () => {
    const {store} = await openPainSheet();
    await saveLevel('4');
    await pressButton('Undo');
    expect(getDiary(store).painEntries).toEqual([]);
  });

  test('asks before it discards a typed note', async () => {
    await openPainSheet();
    await typeText(NOTE_LABEL, 'Stiff');
    await pressSheetButton('Close');
    expect(screen.getByText('Close without saving?')).toBeOnTheScreen();
  });
});

describe('an existing entry', () => {
  const entry = buildPainEntry({level: 4, note: 'Stiff', utcOffsetMin: 60});

  async function openEntry() {
    const rendered = await renderScreen(LoggingScreen, {
      records: {painEntries: [entry]},
    });
    await pressSheetButton(/Moderate pain/);
    return rendered;
  }

  test('keeps its other fields when the level changes', async () => {
    const {store} = await openEntry();
    await saveLevel('7');
    expect(getDiary(store).painEntries).toEqual([
      {...entry, level: 7, updatedAt: expect.any(String)},
    ]);
  });

  test('can be deleted', async () => {
    const {store} = await openEntry();
    await pressSheetButton('Delete');
    expect(getDiary(store).painEntries).toEqual([]);
  });

  test('is restored by Undo after a delete', async () => {
    const {store} = await openEntry();
    await pressSheetButton('Delete');
    await pressButton('Undo');
    expect(getDiary(store).painEntries).toMatchObject([
      {id: entry.id, level: 4},
    ]);
  });
});
