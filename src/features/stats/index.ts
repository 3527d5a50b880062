export { PlayerSeasonCards } from './PlayerSeasonCards';
export { SeasonTableScreen } from './SeasonTableScreen';
export { StatsScreen } from './StatsScreen';
