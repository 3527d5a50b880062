export { NewTeamScreen } from './NewTeamScreen';
export { SetupScreen } from './SetupScreen';
