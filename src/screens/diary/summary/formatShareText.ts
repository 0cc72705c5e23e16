import type {TFunction} from 'i18next';

import {EFFECT_HISTORY_DAY_COUNT} from '../../../guidance';
import type {Figure} from '../describeFigures';
import type {SummaryText} from './describeSummary';

function formatFigure({label, value, comparison}: Figure): string {
  if (value === null) {
    return label;
  }
  return comparison
    ? `${label}: ${value} (${comparison})`
    : `${label}: ${value}`;
}

export function formatShareText(
  summary: SummaryText,
  t: TFunction<'diary'>,
): string {
  const figures = [...summary.mainFigures, ...summary.detailFigures];
  const effectsPeriod = t('insights.period', {
    dayCount: EFFECT_HISTORY_DAY_COUNT,
  });
  const sections = [
    {
      heading: summary.opening,
      items: figures.filter(figure => figure.value !== null).map(formatFigure),
    },
    {
      heading: `${t('summary.effectsTitle')}\n${effectsPeriod}`,
      items: summary.effects.map(
        ({name, classification}) =>
          `${name}: ${t(`summary.share.${classification}`)}`,
      ),
    },
    {
      heading: t('summary.goalsTitle'),
      items: summary.goalFigures.map(formatFigure),
    },
    {
      heading: t('summary.notesTitle'),
      items: summary.notes.map(({heading, text}) => `${heading}: ${text}`),
    },
  ];

  return [
    `${t('summary.share.title')}\n${summary.period}`,
    ...sections
      .filter(({items}) => items.length > 0)
      .map(({heading, items}) => [heading, ...items].join('\n- ')),
    summary.definitions,
  ].join('\n\n');
}
