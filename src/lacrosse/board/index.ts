export * from './actions';
export * from './hit-test';
export * from './motion';
export * from './pieces';
export * from './starter-plays';
export * from './strokes';
export * from './types';
