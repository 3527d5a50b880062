import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { range } from 'es-toolkit/math';
import { randomUUID } from 'expo-crypto';

import { saveBoard } from '@/db/boards';
import { createEvent } from '@/db/events';
import { saveLineup, saveWorkingLineup } from '@/db/lineups';
import { savePlayers } from '@/db/players';
import { startSeason } from '@/db/seasons';
import { createTeam, saveUniform } from '@/db/teams';
import { listStarterPlays } from '@/lacrosse/board';
import type { Role, Variant } from '@/lacrosse/formats';
import { buildAutoAssignments, listBuiltInFormations } from '@/lacrosse/lineup';
import { mapAttributes, type PlayerDraft } from '@/lacrosse/roster';
import { joinNameParts } from '@/lacrosse/roster-import/name-text';
import { createEventDetails } from '@/lacrosse/schedule';
import { UNIFORM_PRESETS } from '@/lacrosse/uniform';
import { pickRandom } from '@/lib/random';

import { createWriteContext, type SampleContext } from './context';
import { playSampleGame } from './games';
import { SAMPLE_NAMES } from './names';

export interface SampleTeam extends Variant {
  playerCount: number;
  seasonCount: number;
  gamesPerSeason: number;
  boardCount: number;
}

const DAYS_BETWEEN_GAMES = 6;
const UPCOMING_GAME_COUNT = 3;
const POSITION_CYCLE: Role[] = ['G', 'A', 'M', 'D', 'A', 'D', 'M', 'A', 'D', 'M', 'A', 'D', 'M'];

function createSamplePlayers(
  { random, language }: SampleContext,
  playerCount: number,
): PlayerDraft[] {
  const { givenNames, familyNames } = SAMPLE_NAMES[language];
  const nameOffset = Math.floor(random() * givenNames.length);
  return range(playerCount).map((index) => ({
    ...mapAttributes(() => 45 + Math.floor(random() * 48)),
    id: randomUUID(),
    name: joinNameParts(
      givenNames[(index + nameOffset) % givenNames.length],
      familyNames[index % familyNames.length],
    ),
    number: 1 + index * 2 + Math.floor(random() * 2),
    position: POSITION_CYCLE[index % POSITION_CYCLE.length],
    secondPositions: index % 4 === 3 ? ['M'] : [],
  }));
}

async function scheduleGame(
  { session, teamId, random, language }: SampleContext,
  start: Date,
): Promise<string> {
  const { opponents, locations } = SAMPLE_NAMES[language];
  const id = randomUUID();
  await createEvent(session, teamId, {
    ...createEventDetails('game', start.toISOString()),
    id,
    opponent: pickRandom(opponents, random),
    location: pickRandom(locations, random),
  });
  return id;
}

async function addSeasons(
  context: SampleContext,
  sample: SampleTeam,
  returningIds: string[],
  today: Date,
): Promise<void> {
  for (const yearsAgo of range(sample.seasonCount).reverse()) {
    const seasonEnd = addYears(today, -yearsAgo);
    if (yearsAgo < sample.seasonCount - 1) {
      await startSeason(
        context.session,
        context.teamId,
        { id: randomUUID(), name: String(seasonEnd.getFullYear()), returningIds },
        createWriteContext(),
      );
    }
    for (const gamesAgo of range(1, sample.gamesPerSeason + 1).reverse()) {
      const start = addDays(seasonEnd, -gamesAgo * DAYS_BETWEEN_GAMES);
      await playSampleGame(context, await scheduleGame(context, start), start);
    }
  }
}

async function addBoards(
  { session, teamId, language }: SampleContext,
  { mode, boardCount }: SampleTeam,
): Promise<void> {
  const plays = listStarterPlays(mode, language);
  for (const index of range(boardCount))
    await saveBoard(
      session,
      teamId,
      { ...plays[index % plays.length], id: randomUUID() },
      createWriteContext(),
    );
}

export async function addSampleTeam(
  context: SampleContext,
  sample: SampleTeam,
  teamIndex: number,
): Promise<void> {
  const { session, teamId, language } = context;
  const names = SAMPLE_NAMES[language];
  const today = setHours(startOfDay(new Date()), 17);
  const founded = new Date(addYears(today, 1 - sample.seasonCount).getTime() + teamIndex);
  await createTeam(
    session,
    { ...sample, id: teamId, name: names.teams[teamIndex] },
    createWriteContext(founded),
  );
  await saveUniform(session, teamId, UNIFORM_PRESETS[[7, 1, 3, 5, 6][teamIndex]]);

  const players = createSamplePlayers(context, sample.playerCount);
  await savePlayers(session, teamId, players, createWriteContext(addYears(founded, -1)));
  const [formation] = listBuiltInFormations(sample);
  const lineup = {
    id: randomUUID(),
    name: names.lineup,
    formation,
    assignments: buildAutoAssignments(formation, players),
  };
  await saveLineup(session, teamId, lineup, createWriteContext());
  await saveWorkingLineup(
    session,
    teamId,
    { ...lineup, sourceId: lineup.id },
    createWriteContext(),
  );

  await addSeasons(
    context,
    sample,
    players.map(({ id }) => id),
    today,
  );
  for (const index of range(UPCOMING_GAME_COUNT))
    await scheduleGame(context, addDays(today, index * DAYS_BETWEEN_GAMES));
  const training = {
    ...createEventDetails('training', addWeeks(today, -6).toISOString()),
    location: names.locations[0],
  };
  await createEvent(session, teamId, {
    ...training,
    id: randomUUID(),
    repeat: { weekdays: [2, 4], until: addWeeks(today, 6) },
  });
  await addBoards(context, sample);
}
