import { FREE_LIMITS } from '@/constants/limits';
import { RuleViolationError } from '@/lacrosse/rule-violation';

import type { Session } from './connection';
import { requireRow } from './rows';
import { restorePoints, settings } from './schema';

export type Settings = typeof settings.$inferSelect;

export async function readSettings(session: Session): Promise<Settings> {
  return requireRow(await session.select().from(settings));
}

export async function updateSettings(session: Session, changes: Partial<Settings>): Promise<void> {
  await session.update(settings).set(changes);
}

/** Throws if saving `id` would add an item beyond the free limit. An existing item always saves. */
export async function assertWithinFreeLimit(
  session: Session,
  kind: keyof typeof FREE_LIMITS,
  savedItems: { id: string }[],
  id: string,
): Promise<void> {
  if (savedItems.length < FREE_LIMITS[kind] || savedItems.some((item) => item.id === id)) return;
  if (!(await readSettings(session)).premium) throw new RuleViolationError('freeLimit');
}

export async function findRestorePointDate(session: Session): Promise<string | null> {
  const [restorePoint] = await session
    .select({ createdAt: restorePoints.createdAt })
    .from(restorePoints);
  return restorePoint?.createdAt ?? null;
}
