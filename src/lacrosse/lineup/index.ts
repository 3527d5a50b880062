export * from './assignments';
export * from './auto-lineup';
export * from './formations';
