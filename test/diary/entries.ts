/** Short forms of the record factories, for tests that need many entries. All times are UTC. */
import type {ActivityEntry, Category, PainEntry} from '../../src/types/records';
import {buildActivityEntry, buildPainEntry} from '../factories';

/** `dateTime` is `YYYY-MM-DDTHH:mm`. */
export function buildActivityAt(
  category: Pick<Category, 'id'>,
  dateTime: string,
  durationMin: number,
): ActivityEntry {
  return buildActivityEntry({
    categoryId: category.id,
    start: `${dateTime}:00.000Z`,
    durationMin,
  });
}

export function buildPainAt(dateTime: string, level: number): PainEntry {
  return buildPainEntry({at: `${dateTime}:00.000Z`, level});
}

export function repeatActivity(
  dates: readonly string[],
  category: Category,
  time: string,
  durationMin: number,
): ActivityEntry[] {
  return dates.map(date =>
    buildActivityAt(category, `${date}T${time}`, durationMin),
  );
}

export function repeatPain(
  dates: readonly string[],
  time: string,
  level: number,
): PainEntry[] {
  return dates.map(date => buildPainAt(`${date}T${time}`, level));
}
