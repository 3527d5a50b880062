export * from './board';
export * from './game';
export * from './lineup';
export * from './schedule';
export * from './team';
