import type {components} from '../api/schema';

type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Goal = Schemas['Goal'];
export type Category = Schemas['Category'];
export type CategoryType = Category['type'];
export type ActivityEntry = Schemas['ActivityEntry'];
export type PainEntry = Schemas['PainEntry'];
export type BlockReason = Schemas['BlockReason'];
export type PlanBlock = Schemas['PlanBlock'];
export type Plan = Schemas['Plan'];
export type Reminder = Schemas['Reminder'];

export type CollectionName = keyof Schemas['RecordSet'];

export type RecordByCollection = {
  [Name in CollectionName]: Schemas['RecordSet'][Name][number];
};

export type SyncedRecord = RecordByCollection[CollectionName];

export type RecordSet = {
  [Name in CollectionName]: readonly RecordByCollection[Name][];
};

/** A record before it is saved. The store sets `updatedAt`; `deleted` defaults to false. */
export type RecordDraft<Item> = Omit<Item, 'updatedAt' | 'deleted'> & {
  deleted?: boolean;
};

export type RecordDrafts = {
  [Name in CollectionName]?: readonly RecordDraft<RecordByCollection[Name]>[];
};

export interface Diary {
  categories: readonly Category[];
  goals: readonly Goal[];
  activityEntries: readonly ActivityEntry[];
  painEntries: readonly PainEntry[];
}
