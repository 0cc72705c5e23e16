// Text lengths are in Unicode code points, as on the server.
export const MAX_NOTE_LENGTH = 500;
export const MAX_GOAL_TEXT_LENGTH = 120;
export const MAX_CATEGORY_NAME_LENGTH = 40;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const MIN_PAIN_LEVEL = 0;
export const MAX_PAIN_LEVEL = 10;
export const MIN_DURATION_MINUTES = 1;
export const MAX_DURATION_MINUTES = 720;

export const MAX_GOAL_COUNT = 5;
export const MAX_REMINDER_COUNT = 3;
export const BASELINE_DAY_COUNT = 7;
