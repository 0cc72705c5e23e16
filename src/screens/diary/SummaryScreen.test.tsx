import {screen} from '@testing-library/react-native';

import {buildTriggerDiary} from '../../../test/diary/buildTriggerDiary';
import {buildTwoWeekDiary} from '../../../test/diary/buildTwoWeekDiary';
import {gardening} from '../../../test/diary/categories';
import {buildGoal} from '../../../test/factories';
import {pressButton, selectRadio} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import type {RecordSet} from '../../types/records';
import {SummaryScreen} from './SummaryScreen';

function renderSummary(records: Partial<RecordSet>) {
  return renderScreen(SummaryScreen, {records, params: {dayCount: 7}});
}

test.each([
  [{level: 4, minutes: 120}, /^I was more active and had less pain/],
  [{level: 7, minutes: 60}, /^I was less active and had more pain/],
  [{level: 4, minutes: 60}, /^I had less pain, but was less active/],
  [{}, /^My pain and activity were about the same/],
  [{level: 1, dayCount: 2}, /^There are too few entries to compare/],
])(
  'a week of %j after pain 5 and 100 minutes opens with %s',
  async (week, expected) => {
    await renderSummary(buildTwoWeekDiary({}, week));
    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('the period can be changed', async () => {
  await renderSummary(buildTwoWeekDiary({}, {}));
  await selectRadio('30 days');
  expect(
    screen.getByText('14 Dec to 12 Jan • 14 days logged'),
  ).toBeOnTheScreen();
});

test('an empty period has nothing to share', async () => {
  await renderSummary({});
  expect(screen.getByText('Nothing logged in these 7 days')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Share summary'})).toBeNull();
});

test('the shared text has every section of the screen', async () => {
  const diary = buildTriggerDiary();
  diary.painEntries[1].note = 'Sore & "sharp"';
  const goal = buildGoal({
    text: 'Tend the roses',
    categoryId: gardening.id,
    targetMinutesPerDay: 30,
  });
  const {adapters} = await renderSummary({...diary, goals: [goal]});

  await pressButton('Share summary');

  expect(adapters.sharing.sharedTexts).toEqual([
    `My Evenday summary
6 Jan to 12 Jan • 6 days logged

There are too few entries to compare these 7 days with the 7 before.
- Average pain: 3.8 (was 3.0)
- Active min: 60 (was 30)
- Hard days: 3 (was 0)
- Pain range: 2 to 7 (was 3)
- Active min range: 30 to 90 (was 30)
- Days logged: 6 (was 1)

What affects my pain
From the last 28 days
- Gardening: linked with more pain

Goals and exercises
- Tend the roses: Met on 3 days
- Exercises done: 0

Notes from my hardest days
- 8 Jan • Pain up to 7: Sore & "sharp"

Active minutes are per day, not counting today. A hard day has a pain level of 7 or more.`,
  ]);
});

test('a failed share is reported', async () => {
  const {adapters} = await renderSummary(buildTriggerDiary());
  jest
    .spyOn(adapters.sharing, 'shareText')
    .mockRejectedValue(new Error('No share target'));
  await pressButton('Share summary');
  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
});
