import {parseDuration} from '../../components/form/durationRules';
import type {Goal} from '../../types/records';
import {collapseWhitespace} from '../../utils/collapseWhitespace';

/** The fields of a goal that the form edits. */
export type GoalContent = Pick<
  Goal,
  'text' | 'categoryId' | 'targetMinutesPerDay'
>;

export interface GoalFormValues {
  text: string;
  categoryId: string | null;
  minutes: string;
}

export function createFormValues(content?: GoalContent): GoalFormValues {
  return {
    text: content?.text ?? '',
    categoryId: content?.categoryId ?? null,
    minutes: String(content?.targetMinutesPerDay ?? ''),
  };
}

export function parseFormValues(values: GoalFormValues): GoalContent {
  return {
    text: collapseWhitespace(values.text),
    categoryId: values.categoryId,
    targetMinutesPerDay: parseDuration(values.minutes),
  };
}
