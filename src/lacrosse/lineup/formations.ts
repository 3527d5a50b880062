import type { Language } from '@/constants/preferences';
import type { Point } from '@/lib/geometry';

import {
  getFormatRules,
  isSameVariant,
  mapRoles,
  ROLES,
  type Format,
  type Mode,
  type Role,
  type Variant,
} from '../formats';
import type { RuleCode } from '../rule-violation';
import definitions from './formations.json';

export const FORMATION_GROUPS = ['attack', 'midfield', 'defense', 'balanced'] as const;
export type FormationGroup = (typeof FORMATION_GROUPS)[number];

export interface Slot extends Point {
  key: string;
  role: Role;
}

export interface Formation extends Variant {
  id: string;
  name: string;
  builtIn: boolean;
  group: FormationGroup;
  slots: Slot[];
}

interface FormationDefinition {
  key: string;
  modes: Mode[];
  format: Format;
  group: FormationGroup;
  name: Record<Language, string>;
  /** `[x, y]` pairs per role. */
  slots: Record<Role, number[][]>;
}

const BUILT_INS = (definitions as FormationDefinition[]).flatMap(
  ({ key, modes, format, group, name, slots }) =>
    modes.map((mode) => ({
      names: name,
      formation: {
        id: `${mode}-${format}-${key}`,
        mode,
        format,
        group,
        name: name.en,
        builtIn: true,
        slots: ROLES.flatMap((role) =>
          slots[role].map(([x, y], index) => ({ key: `${role}${index + 1}`, role, x, y })),
        ),
      },
    })),
);

export const BUILT_IN_FORMATIONS: Formation[] = BUILT_INS.map(({ formation }) => formation);

/** The first formation of the result is the default for `variant`. */
export function listBuiltInFormations(variant: Variant): Formation[] {
  return BUILT_IN_FORMATIONS.filter((formation) => isSameVariant(formation, variant));
}

export function getFormationName(formation: Formation, language: Language): string {
  return (
    BUILT_INS.find((entry) => entry.formation.id === formation.id)?.names[language] ??
    formation.name
  );
}

export function countSlotsByRole(slots: Slot[]): Record<Role, number> {
  return mapRoles((role) => slots.filter((slot) => slot.role === role).length);
}

export function validateSlotRoles(slots: Slot[], variant: Variant): RuleCode | null {
  const counts = countSlotsByRole(slots);
  if (isSameVariant(variant, { mode: 'men', format: 'full' })) {
    return counts.A === 3 && counts.M === 3 && counts.D === 3 && counts.G === 1
      ? null
      : 'mensSplit';
  }
  if (getFormatRules(variant).hasGoalie) return counts.G === 1 ? null : 'oneGoalie';
  return counts.G === 0 ? null : 'noGoalie';
}
