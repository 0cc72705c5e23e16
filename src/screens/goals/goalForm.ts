import {
  MAX_DURATION_MINUTES,
  MIN_DURATION_MINUTES,
} from '../../constants/limits';
import type {Goal} from '../../types/records';
import {collapseWhitespace} from '../../utils/collapseWhitespace';
import {parseWholeNumber} from '../../utils/textInput';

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

export function parseTargetMinutes(text: string): number | null {
  return parseWholeNumber(text, MIN_DURATION_MINUTES, MAX_DURATION_MINUTES);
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
    targetMinutesPerDay: parseTargetMinutes(values.minutes),
  };
}
