import type {Category, CategoryType} from '../types/records';

export const CATEGORY_TYPES: readonly CategoryType[] = [
  'rest',
  'light',
  'moderate',
  'demanding',
];

/** Effort of an entry whose category has no earlier entry to copy it from. */
export const DEFAULT_EFFORT_BY_TYPE: Record<CategoryType, number> = {
  rest: 1,
  light: 2,
  moderate: 3,
  demanding: 4,
};

export const CATEGORY_COLOURS = {
  green: '#0B8A6F',
  teal: '#0B7F93',
  blue: '#0068C9',
  indigo: '#4A55C8',
  purple: '#7353D1',
  pink: '#BE3A84',
  red: '#C43D3D',
  orange: '#C2561A',
  gold: '#A36F12',
  slate: '#5B6B80',
} as const;

type StarterCategory = Pick<Category, 'type' | 'colour' | 'icon'>;

/** A key is part of the category's UUIDv5 id and of its i18n key: never rename one. */
export const STARTER_CATEGORIES = {
  walking: {type: 'light', colour: CATEGORY_COLOURS.green, icon: 'footprints'},
  deskWork: {type: 'light', colour: CATEGORY_COLOURS.blue, icon: 'laptop'},
  rest: {type: 'rest', colour: CATEGORY_COLOURS.purple, icon: 'armchair'},
  gardening: {
    type: 'demanding',
    colour: CATEGORY_COLOURS.orange,
    icon: 'sprout',
  },
  cooking: {type: 'light', colour: CATEGORY_COLOURS.gold, icon: 'cooking-pot'},
  housework: {type: 'moderate', colour: CATEGORY_COLOURS.pink, icon: 'house'},
  shopping: {
    type: 'moderate',
    colour: CATEGORY_COLOURS.red,
    icon: 'shopping-bag',
  },
  socialising: {type: 'light', colour: CATEGORY_COLOURS.slate, icon: 'users'},
  gentleExercise: {
    type: 'light',
    colour: CATEGORY_COLOURS.teal,
    icon: 'person-standing',
  },
  relaxation: {type: 'rest', colour: CATEGORY_COLOURS.indigo, icon: 'wind'},
} as const satisfies Record<string, StarterCategory>;

export type StarterCategoryKey = keyof typeof STARTER_CATEGORIES;

export const STARTER_CATEGORY_KEYS = Object.keys(
  STARTER_CATEGORIES,
) as StarterCategoryKey[];
