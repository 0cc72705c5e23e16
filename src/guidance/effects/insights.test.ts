import {buildEffect} from '../../../test/diary/categories';
import {buildCategory} from '../../../test/factories';
import {getInsights} from './insights';

test.each([
  ['triggers', 'trigger', [1, 4, 2, 3], [4, 3, 2]],
  ['relievers', 'reliever', [-1, -4, -2, -3], [-4, -3, -2]],
  ['inconclusive', 'inconclusive', [1, -4, 2, -3], [-4, -3, 2]],
] as const)(
  '%s holds the 3 effects of largest magnitude',
  (listName, classification, values, expected) => {
    const effects = values.map(value =>
      buildEffect(buildCategory(), classification, value),
    );
    expect(
      getInsights(effects)[listName].map(effect => effect.effectPerHour),
    ).toEqual(expected);
  },
);

test('lists no neutral effect and none with too few samples', () => {
  const effects = [
    buildEffect(buildCategory(), 'neutral', 0.4),
    buildEffect(buildCategory(), 'insufficientData', null),
  ];
  expect(getInsights(effects)).toEqual({
    triggers: [],
    relievers: [],
    inconclusive: [],
  });
});
