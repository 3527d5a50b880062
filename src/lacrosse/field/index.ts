export * from './geometry';
export { traceCircle, type Marking } from './markings';
export * from './projection';
