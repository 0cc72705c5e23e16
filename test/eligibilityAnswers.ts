/** The answer to each eligibility question that lets a user continue. */
export const QUALIFYING_ANSWERS = {
  'Are you 18 or older?': 'Yes',
  'Have you had pain for 3 months or more?': 'Yes',
  'Is your pain caused by a recent injury or surgery?': 'No',
  'Is your pain related to cancer?': 'No',
  'Do you have deep depression or severe anxiety?': 'No',
};

export type AnswersByQuestion = Partial<typeof QUALIFYING_ANSWERS>;
