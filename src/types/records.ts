interface SyncedRecord {
  id: string;
  updatedAt: string;
  deleted: boolean;
}

export interface Goal extends SyncedRecord {
  text: string;
  categoryId: string | null;
  targetMinutesPerDay: number | null;
  order: number;
}

export type CategoryType = 'rest' | 'light' | 'moderate' | 'demanding';

export interface Category extends SyncedRecord {
  name: string;
  type: CategoryType;
  colour: string;
  icon: string;
  archived: boolean;
}

export interface ActivityEntry extends SyncedRecord {
  categoryId: string;
  start: string;
  utcOffsetMin: number;
  durationMin: number;
  effort: number;
  note: string | null;
  source: 'manual' | 'plan' | 'exercise';
  exerciseId: string | null;
}

export interface PainEntry extends SyncedRecord {
  at: string;
  utcOffsetMin: number;
  level: number;
  note: string | null;
}

export interface BlockReason {
  kind: 'trimmed' | 'goal' | 'floor' | 'split' | 'recovery' | 'flare' | 'added';
  minutes: number | null;
  categoryId: string | null;
}

export interface PlanBlock {
  id: string;
  categoryId: string;
  start: string;
  durationMin: number;
  status: 'planned' | 'done' | 'skipped';
  reason: BlockReason | null;
}

export interface Plan extends SyncedRecord {
  date: string;
  status: 'draft' | 'active' | 'closed';
  blocks: PlanBlock[];
}

export interface Reminder extends SyncedRecord {
  time: string;
  enabled: boolean;
  pushToken: string | null;
}

export interface Diary {
  categories: readonly Category[];
  goals: readonly Goal[];
  activityEntries: readonly ActivityEntry[];
  painEntries: readonly PainEntry[];
}
