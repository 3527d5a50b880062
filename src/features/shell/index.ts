export { AppProviders } from './AppProviders';
export { RootErrorBoundary } from './ScreenErrorBoundary';
export { StackScene } from './StackScene';
export { TAB_ROUTES, TabBar } from './TabBar';
export { TabScene } from './TabScene';
