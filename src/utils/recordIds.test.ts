import {
  getBlockEntryId,
  getGeneratedBlockId,
  getPlanId,
  getStarterCategoryId,
} from './recordIds';

const USER_ID = '7b0c5f0e-3a52-4c1d-9e0a-6f2d8b1c4a90';
const BLOCK_ID = '4be928f4-257a-557b-8cf2-fd85c5fa8ddb';

// The expected values come from Python's uuid.uuid5.
it.each([
  [
    'a plan',
    getPlanId(USER_ID, '2026-01-12'),
    '0a7484a7-1fdf-549b-b592-ec1dbae26a72',
  ],
  [
    'a generated block',
    getGeneratedBlockId(USER_ID, '2026-01-12', '0'),
    BLOCK_ID,
  ],
  [
    "a block's entry",
    getBlockEntryId(USER_ID, BLOCK_ID),
    'dad80dd2-030f-53f6-99c7-7d800b819008',
  ],
  [
    'a starter category',
    getStarterCategoryId(USER_ID, 'walking'),
    '1dd46ca1-bc01-58c1-bc09-ccd7abb9f76e',
  ],
])('the id of %s is the same in every release', (_name, id, expected) => {
  expect(id).toBe(expected);
});
