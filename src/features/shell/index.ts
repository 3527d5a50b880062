export { AppProviders } from './AppProviders';
export { RootErrorBoundary, ScreenErrorBoundary } from './ScreenErrorBoundary';
export { TAB_ROUTES, TabBar } from './TabBar';
export { TabScene } from './TabScene';
