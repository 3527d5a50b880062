export { ExportPage } from './ExportPage';
export { Poster, type PosterCanvas } from './Poster';
