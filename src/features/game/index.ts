export { GameScreen } from './detail/GameScreen';
export { LiveScreen } from './live/LiveScreen';
export { LogScreen } from './log/LogScreen';
export { RatingsScreen } from './ratings/RatingsScreen';
