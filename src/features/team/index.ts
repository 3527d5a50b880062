export { ArchiveScreen } from './ArchiveScreen';
export { NewSeasonScreen } from './NewSeasonScreen';
export { PlayerFormScreen } from './PlayerFormScreen';
export { PlayerScreen } from './PlayerScreen';
export { TeamDetailsScreen } from './TeamDetailsScreen';
export { TeamScreen } from './TeamScreen';
export { UniformScreen } from './UniformScreen';
