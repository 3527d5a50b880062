export { SubstitutionControls } from './live/SubstitutionControls';
export { GameTimeCard } from './minutes/GameTimeCard';
export { PlayerTimeCard } from './minutes/PlayerTimeCard';
export { TeamTimeScreen } from './minutes/TeamTimeScreen';
export { RotationScreen } from './plan/RotationScreen';
