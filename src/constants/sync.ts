/** `updatedAt` of a generated record, so that any edit on any device supersedes it. */
export const GENERATED_UPDATED_AT = '1970-01-01T00:00:00.000Z';

export const MAX_PUSH_RECORD_COUNT = 500;
export const MAX_PUSH_BYTES = 2_000_000;
