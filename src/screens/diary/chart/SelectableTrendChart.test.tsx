import {fireEvent, screen} from '@testing-library/react-native';

import {TEST_DATE} from '../../../../test/factories';
import {pressButton} from '../../../../test/interactions';
import {renderScreen} from '../../../../test/render';
import {listDates} from '../../../utils/dates';
import {SelectableTrendChart} from './SelectableTrendChart';
import {getBarChartFrame, getLineChartFrame, PLOT_HEIGHT} from './chartLayout';

const PLOT_WIDTH = 280;
const HIDDEN = {includeHiddenElements: true};
const DAILY_MEANS = [6, null, null, 4, 0, null, 5];

const days = listDates(TEST_DATE, 7).map((date, index) => ({
  date,
  meanPain: DAILY_MEANS[index],
  activeMinutes: index === 3 ? 30 : null,
}));

beforeEach(async () => {
  await renderScreen(() => (
    <SelectableTrendChart days={days} onOpenDate={jest.fn()} />
  ));
  await fireEvent(screen.getByTestId('trend-plot', HIDDEN), 'layout', {
    nativeEvent: {layout: {width: PLOT_WIDTH}},
  });
});

test('daily means 6, none, none, 4, 0, none, 5 are four points in seven slots', () => {
  const frame = getLineChartFrame(PLOT_WIDTH, 7);
  const points = screen.getAllByTestId('pain-point', HIDDEN).map(({props}) => ({
    slot: (7 * (props.cx + frame.left)) / PLOT_WIDTH,
    level: 10 - (10 * (props.cy + frame.top)) / PLOT_HEIGHT,
  }));
  expect(points).toEqual([
    {slot: 0.5, level: expect.closeTo(6)},
    {slot: 3.5, level: expect.closeTo(4)},
    {slot: 4.5, level: expect.closeTo(0)},
    {slot: 6.5, level: expect.closeTo(5)},
  ]);
});

test('a bar of 30 minutes fills half of a 60-minute axis in the slot of its day', () => {
  const frame = getBarChartFrame(PLOT_WIDTH);
  const {x, y, width, height} = screen.getByTestId(
    /^bar-chart-bar/,
    HIDDEN,
  ).props;
  expect(frame.left + x + width / 2).toBeCloseTo(PLOT_WIDTH / 2);
  expect([frame.top + y, height]).toEqual([PLOT_HEIGHT / 2, PLOT_HEIGHT / 2]);
});

test('the text alternative leaves unlogged days out of the mean of 3.75', () => {
  expect(
    screen.getByRole('img', {
      name: /Pain averaged 3\.8 over 4 days, from 0\.0 to 6\.0/,
    }),
  ).toBeOnTheScreen();
});

test('buttons step through the values of each day', async () => {
  expect(
    screen.getByRole('button', {name: /^Mon 12 Jan, Average pain 5\.0/}),
  ).toBeOnTheScreen();
  await pressButton('Previous day on the chart');
  expect(
    screen.getByRole('button', {name: /^Sun 11 Jan, Nothing logged/}),
  ).toBeOnTheScreen();
});
