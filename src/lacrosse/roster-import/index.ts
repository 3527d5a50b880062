export * from './columns';
export * from './preview';
export * from './name-text';
