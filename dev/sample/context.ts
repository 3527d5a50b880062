import { randomUUID } from 'expo-crypto';

import type { Language } from '@/constants/preferences';
import type { Session, WriteContext } from '@/db/connection';
import type { RandomSource } from '@/lib/random';

export interface SampleContext {
  session: Session;
  random: RandomSource;
  language: Language;
  teamId: string;
}

export function createWriteContext(now = new Date()): WriteContext {
  return { id: randomUUID(), now };
}
