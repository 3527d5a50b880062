import type { PlayerIdentity } from '@/components/PlayerFields';
import { validateName } from '@/lacrosse/names';
import {
  ATTRIBUTES,
  DEFAULT_ATTRIBUTE,
  findFreeNumber,
  mapAttributes,
  MAX_ATTRIBUTE,
  MIN_ATTRIBUTE,
  parseJerseyNumber,
  validateNumber,
  type Attribute,
  type Attributes,
  type PlayerDraft,
} from '@/lacrosse/roster';
import { parseInteger } from '@/lib/text';

/** Numbers are kept as typed until the form is saved. */
type PlayerForm = PlayerIdentity & Record<Attribute, string>;

export function createEmptyForm(id: string, usedNumbers: number[]): PlayerForm {
  const attributes = mapAttributes(() => String(DEFAULT_ATTRIBUTE));
  return {
    id,
    name: '',
    number: String(findFreeNumber(usedNumbers) ?? ''),
    position: 'M',
    secondPositions: [],
    ...attributes,
  };
}

export function convertToForm(player: PlayerDraft): PlayerForm {
  return {
    ...player,
    ...mapAttributes((attribute) => String(player[attribute])),
    number: String(player.number),
  };
}

export function parseAttribute(text: string): number | null {
  return parseInteger(text, MIN_ATTRIBUTE, MAX_ATTRIBUTE);
}

export function parseAttributes(form: PlayerForm): Attributes | null {
  if (ATTRIBUTES.some((attribute) => parseAttribute(form[attribute]) === null)) return null;
  return mapAttributes((attribute) => parseAttribute(form[attribute]) ?? DEFAULT_ATTRIBUTE);
}

/** Returns null if any field is invalid. */
export function parsePlayerForm(form: PlayerForm, roster: PlayerDraft[]): PlayerDraft | null {
  const attributes = parseAttributes(form);
  const number = parseJerseyNumber(form.number);
  if (
    !attributes ||
    number === null ||
    validateName(form.name) ||
    validateNumber(number, form.id, roster)
  )
    return null;
  return { ...form, ...attributes, number };
}
