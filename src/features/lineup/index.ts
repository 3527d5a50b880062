export { FormationBuilderScreen } from './FormationBuilderScreen';
export { LineupScreen } from './LineupScreen';
