export * from './columns';
export * from './preview';
