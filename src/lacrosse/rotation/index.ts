export * from './game-plan';
export * from './live-plan';
export * from './pins';
export * from './plan-rotation';
export * from './types';
