/** The wording of a summary, shared by the screen and the text that it sends. */
import type {TFunction} from 'i18next';

import {type CarerSummary, HARD_DAY_PAIN_LEVEL} from '../../../guidance';
import {formatDate, joinDetails} from '../../../utils/formatting';
import {describeFigures, type Figure} from '../describeFigures';

export interface NamedEffect {
  categoryId: string;
  name: string;
  classification: 'trigger' | 'reliever';
}

export interface SummaryText {
  period: string;
  opening: string;
  mainFigures: Figure[];
  detailFigures: Figure[];
  definitions: string;
  effects: readonly NamedEffect[];
  goalFigures: Figure[];
  notes: {heading: string; text: string}[];
}

export function describeSummary(
  summary: CarerSummary,
  effects: readonly NamedEffect[],
  t: TFunction<'diary'>,
): SummaryText {
  const {days, current, trends, goals, exerciseCount, notes} = summary;
  return {
    period: joinDetails([
      t('summary.dates', {
        start: formatDate(days[0].date, 'short'),
        end: formatDate(days[days.length - 1].date, 'short'),
      }),
      t('summary.loggedDays', {count: current.loggedDayCount}),
    ]),
    opening: t(
      `summary.opening.${trends.activity}Activity.${trends.pain}Pain`,
      {
        dayCount: days.length,
      },
    ),
    mainFigures: describeFigures(
      ['meanPain', 'activeMinutes', 'hardDays'],
      summary,
      t,
    ),
    detailFigures: describeFigures(
      ['painRange', 'activeRange', 'loggedDays'],
      summary,
      t,
    ),
    definitions: t('summary.definitions', {level: HARD_DAY_PAIN_LEVEL}),
    effects,
    goalFigures: [
      ...goals.map(({goal, reachedDayCount}) => ({
        label: goal.text,
        value:
          reachedDayCount === null
            ? null
            : t('summary.goalDays', {count: reachedDayCount}),
      })),
      {label: t('summary.exercisesDone'), value: String(exerciseCount)},
    ],
    notes: notes.map(({date, highestLevel, note}) => ({
      heading: joinDetails([
        formatDate(date, 'short'),
        t('summary.notePain', {level: highestLevel}),
      ]),
      text: note,
    })),
  };
}
