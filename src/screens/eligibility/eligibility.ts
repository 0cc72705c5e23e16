export const QUESTIONS = [
  {key: 'isAdult', qualifyingAnswer: true},
  {key: 'hasChronicPain', qualifyingAnswer: true},
  {key: 'hasRecentInjury', qualifyingAnswer: false},
  {key: 'hasCancerPain', qualifyingAnswer: false},
  {key: 'hasDepressionOrAnxiety', qualifyingAnswer: false},
] as const;

export type QuestionKey = (typeof QUESTIONS)[number]['key'];

/** An unanswered question is undefined. */
export type Answers = Partial<Record<QuestionKey, boolean>>;

export function hasDisqualifyingAnswer(answers: Answers): boolean {
  return QUESTIONS.some(
    ({key, qualifyingAnswer}) => answers[key] === !qualifyingAnswer,
  );
}

/** Only an explicit "No" omits the advice. */
export function needsCrisisAdvice(answers: Answers): boolean {
  return answers.hasDepressionOrAnxiety !== false;
}
