import type {components} from '../api/schema';
import type {CollectionName, RecordByCollection} from './records';

export type RefusalReason = components['schemas']['ErrorDetail'];

/** A record that the server refused, discriminated by `collection`. */
export type FailedItem<Name extends CollectionName = CollectionName> = {
  [Key in Name]: {
    collection: Key;
    record: RecordByCollection[Key];
    error: RefusalReason;
  };
}[Name];
