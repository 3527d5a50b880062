export { createRosterTable } from './columns';
export {
  findHeader,
  hasNameColumn,
  HEADER_SEARCH_ROWS,
  SELECTABLE_FIELDS,
  type ColumnMapping,
} from './headers';
export * from './preview';
export type { RosterTable } from './sections';
export { splitTypedLines } from './typed-list';
