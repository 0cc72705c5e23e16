import {createChartScale, listTickMinutes} from './chartScale';

test.each([
  {visibleMinutes: [600], startMinute: 420, endMinute: 1260},
  {visibleMinutes: [150], startMinute: 120, endMinute: 1260},
  {visibleMinutes: [1470], startMinute: 420, endMinute: 1500},
])(
  'createChartScale covers $startMinute to $endMinute for $visibleMinutes',
  ({visibleMinutes, ...expected}) => {
    expect(createChartScale(330, visibleMinutes)).toMatchObject(expected);
  },
);

test.each([
  {width: 330, visibleMinutes: [], expectedHours: [8, 12, 16, 20]},
  {width: 260, visibleMinutes: [0, 1440], expectedHours: [0, 8, 16]},
])(
  'listTickMinutes labels hours $expectedHours at width $width',
  ({width, visibleMinutes, expectedHours}) => {
    const tickMinutes = listTickMinutes(
      createChartScale(width, visibleMinutes),
    );

    expect(tickMinutes.map(minute => minute / 60)).toEqual(expectedHours);
  },
);
