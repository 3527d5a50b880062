import { sumBy } from 'es-toolkit/math';
import { getLocales } from 'expo-localization';

import { FREE_LIMITS } from '@/constants/limits';
import { openDatabase } from '@/db/open';
import { readSettings, updateSettings } from '@/db/settings';
import { listTeams } from '@/db/teams';
import { resolveLanguage } from '@/i18n';
import { findById } from '@/lib/collections';
import { createRandomSource } from '@/lib/random';
import type { SqlConnection } from '@/services';

import { addSampleTeam, type SampleTeam } from './team';

const FULL_SEASON = { seasonCount: 1, gamesPerSeason: 30, boardCount: 20 };
const WOMENS_TEAM = { mode: 'women', format: 'full', playerCount: 22 } as const;
const YOUTH_TEAM = { mode: 'men', format: '7v7', playerCount: 12 } as const;

/** `club` is for trying the app. `season` and `decade` are the small and large benchmark data. */
const SAMPLES: Record<string, SampleTeam[]> = {
  club: [
    { ...WOMENS_TEAM, seasonCount: 2, gamesPerSeason: 9, boardCount: 2 },
    { ...YOUTH_TEAM, seasonCount: 1, gamesPerSeason: 1, boardCount: 0 },
  ],
  season: [
    { ...WOMENS_TEAM, ...FULL_SEASON },
    { ...YOUTH_TEAM, seasonCount: 1, gamesPerSeason: 0, boardCount: 0 },
  ],
  decade: [
    { ...WOMENS_TEAM, ...FULL_SEASON, seasonCount: 6, boardCount: 120 },
    { ...YOUTH_TEAM, ...FULL_SEASON },
    { mode: 'men', format: 'full', playerCount: 23, ...FULL_SEASON },
    { mode: 'women', format: 'sixes', playerCount: 12, ...FULL_SEASON },
    { mode: 'women', format: '8v8', playerCount: 14, ...FULL_SEASON },
  ],
};

const getTeamId = (index: number): string => `sample-team-${index}`;

/** Adds the sample's teams through the app's own write functions, unless they are already there. */
export async function loadSample(connection: SqlConnection, sampleName: string): Promise<void> {
  const teams = SAMPLES[sampleName] ?? SAMPLES.club;
  const database = await openDatabase(connection);
  await database.write(async (session) => {
    if (findById(await listTeams(session), getTeamId(0))) return;
    const language =
      (await readSettings(session)).language ?? resolveLanguage(getLocales()[0].languageCode);
    const random = createRandomSource(2027);
    if (sumBy(teams, ({ boardCount }) => boardCount) > FREE_LIMITS.boards)
      await updateSettings(session, { premium: true });
    for (const [index, team] of teams.entries())
      await addSampleTeam({ session, random, language, teamId: getTeamId(index) }, team, index);
    await updateSettings(session, { activeTeamId: getTeamId(0), defaultMode: teams[0].mode });
  });
}
