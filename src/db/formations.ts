import { and, eq } from 'drizzle-orm';

import { BUILT_IN_FORMATIONS, validateSlotRoles, type Formation } from '@/lacrosse/lineup';
import { parseName } from '@/lacrosse/names';
import { assertNoViolation } from '@/lacrosse/rule-violation';

import type { Session } from './connection';
import { upsertRows } from './rows';
import { formations } from './schema';
import { assertWithinFreeLimit } from './settings';

/** Runs at every launch, so that an update can add or correct a built-in formation. */
export async function seedFormations(session: Session): Promise<void> {
  await upsertRows(session, formations, formations.id, BUILT_IN_FORMATIONS);
}

export async function listCustomFormations(session: Session): Promise<Formation[]> {
  return session
    .select()
    .from(formations)
    .where(and(eq(formations.builtIn, false), eq(formations.deleted, false)))
    .orderBy(formations.name);
}

/** Deletes the formation `replacedId`, if given, so that the count does not grow. */
export async function saveCustomFormation(
  session: Session,
  formation: Formation,
  replacedId?: string,
): Promise<void> {
  assertNoViolation(validateSlotRoles(formation.slots, formation));
  const name = parseName(formation.name);
  await assertWithinFreeLimit(
    session,
    'formations',
    await listCustomFormations(session),
    replacedId ?? formation.id,
  );
  if (replacedId) await deleteCustomFormation(session, replacedId);
  await upsertRows(session, formations, formations.id, [{ ...formation, name, builtIn: false }]);
}

/** Has no effect on a built-in formation. */
export async function deleteCustomFormation(session: Session, formationId: string): Promise<void> {
  await session
    .update(formations)
    .set({ deleted: true })
    .where(and(eq(formations.id, formationId), eq(formations.builtIn, false)));
}
