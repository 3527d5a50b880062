export { ConfirmPage } from './ConfirmPage';
export { FreeLimitPage } from './FreeLimitPage';
export { NamePage } from './NamePage';
export { SavedItemsPage } from './SavedItemsPage';
export { Sheet, useCloseSheet } from './Sheet';
export { SheetPage } from './SheetPage';
export { useDiscardGuard } from './use-discard-guard';
