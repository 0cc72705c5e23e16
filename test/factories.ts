/** Builders of valid records. A test overrides only the fields that it is about. */
import {randomUUID} from 'node:crypto';

import {STARTER_CATEGORIES} from '../src/constants/categories';
import type {
  ActivityEntry,
  Category,
  Diary,
  Goal,
  PainEntry,
  Plan,
  PlanBlock,
  Reminder,
} from '../src/types/records';

/** A Monday in the past, when Europe/London is at UTC+0. */
export const TEST_DATE = '2026-01-12';
export const TEST_NOW = `${TEST_DATE}T12:00:00.000Z`;

function buildSyncFields(): Pick<Goal, 'id' | 'updatedAt' | 'deleted'> {
  return {
    id: randomUUID(),
    updatedAt: '2026-01-01T00:00:00.000Z',
    deleted: false,
  };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return {
    ...buildSyncFields(),
    ...STARTER_CATEGORIES.walking,
    name: 'Walking',
    archived: false,
    ...overrides,
  };
}

export function buildGoal(overrides: Partial<Goal> = {}): Goal {
  return {
    ...buildSyncFields(),
    text: 'Walk to the park',
    categoryId: null,
    targetMinutesPerDay: null,
    order: 0,
    ...overrides,
  };
}

export function buildActivityEntry(
  overrides: Partial<ActivityEntry> = {},
): ActivityEntry {
  return {
    ...buildSyncFields(),
    categoryId: randomUUID(),
    start: `${TEST_DATE}T09:00:00.000Z`,
    utcOffsetMin: 0,
    durationMin: 30,
    effort: 2,
    note: null,
    source: 'manual',
    exerciseId: null,
    ...overrides,
  };
}

export function buildPainEntry(overrides: Partial<PainEntry> = {}): PainEntry {
  return {
    ...buildSyncFields(),
    at: `${TEST_DATE}T10:00:00.000Z`,
    utcOffsetMin: 0,
    level: 4,
    note: null,
    ...overrides,
  };
}

export function buildPlanBlock(overrides: Partial<PlanBlock> = {}): PlanBlock {
  return {
    id: randomUUID(),
    categoryId: randomUUID(),
    start: '14:00',
    durationMin: 30,
    status: 'planned',
    reason: null,
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    ...buildSyncFields(),
    date: TEST_DATE,
    status: 'draft',
    blocks: [],
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    ...buildSyncFields(),
    time: '09:00',
    enabled: true,
    pushToken: null,
    ...overrides,
  };
}

export function buildDiary(overrides: Partial<Diary> = {}): Diary {
  return {
    categories: [],
    goals: [],
    activityEntries: [],
    painEntries: [],
    ...overrides,
  };
}
