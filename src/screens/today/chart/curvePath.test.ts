import chunk from 'lodash/chunk';

import {
  createChartScale,
  getY,
  PLOT_BOTTOM,
  PLOT_LEFT,
  PLOT_TOP,
} from './chartScale';
import {
  createCurvePath,
  parseCoordinates,
  serializeAreaPath,
  serializeLinePath,
} from './curvePath';

const scale = createChartScale(330, []);
const flatCurve = [
  {minuteOfDay: 0, level: 4},
  {minuteOfDay: 1440, level: 4},
];
const steepCurve = [
  {minuteOfDay: 0, level: 0},
  {minuteOfDay: 600, level: 0},
  {minuteOfDay: 605, level: 10},
  {minuteOfDay: 1440, level: 10},
];

describe('createCurvePath', () => {
  const path = createCurvePath(steepCurve, scale);
  const points = chunk(parseCoordinates(path), 2);

  test('spans the plot from the first level to the last', () => {
    expect(points[0]).toEqual([PLOT_LEFT, getY(0)]);
    expect(points[points.length - 1]).toEqual([scale.plotRight, getY(10)]);
  });

  test('does not overshoot the range of 0 to 10 at a steep rise', () => {
    const yValues = points.map(([, y]) => y);

    expect(Math.min(...yValues)).toBe(PLOT_TOP);
    expect(Math.max(...yValues)).toBe(PLOT_BOTTOM);
  });

  test('has a start point and three points for each segment', () => {
    expect(points.length % 3).toBe(1);
  });

  test('returns the same number of coordinates for any curve and scale', () => {
    const widerScale = createChartScale(500, [10, 1500]);

    expect(
      parseCoordinates(createCurvePath(flatCurve, widerScale)),
    ).toHaveLength(2 * points.length);
  });
});

test('serializeLinePath writes a move and cubic segments', () => {
  expect(serializeLinePath([1, 2, 3, 4, 5, 6, 7, 8])).toBe('M1,2C3,4,5,6,7,8');
});

test('serializeAreaPath closes the line along bottomY', () => {
  expect(serializeAreaPath([1, 2, 3, 4, 5, 6, 7, 8], 100)).toBe(
    'M1,2C3,4,5,6,7,8V100H1Z',
  );
});
