import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 6000;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface FailedWrite {
  retry: () => Promise<void>;
}

interface NoticeState {
  toast: Toast | null;
  /** In the order in which they were first attempted. */
  failedWrites: FailedWrite[];
  /** While a sheet is open it hosts the notices, because a native modal covers the screen. */
  openSheetCount: number;
}

export const useNotices = create<NoticeState>(() => ({
  toast: null,
  failedWrites: [],
  openSheetCount: 0,
}));

let toastTimeout: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(toastTimeout);
  useNotices.setState({ toast: null });
}

export function showToast(message: string, action?: Toast['action']): void {
  clearTimeout(toastTimeout);
  toastTimeout = setTimeout(hideToast, action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
  useNotices.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function addFailedWrite(write: FailedWrite): void {
  useNotices.setState(({ failedWrites }) => ({
    failedWrites: [...failedWrites, write],
    toast: null,
  }));
}

export function removeFailedWrite(write: FailedWrite): void {
  useNotices.setState(({ failedWrites }) => ({
    failedWrites: failedWrites.filter((other) => other !== write),
  }));
}

export function discardFailedWrites(): void {
  useNotices.setState({ failedWrites: [] });
}

export async function retryFailedWrites(): Promise<void> {
  const { failedWrites } = useNotices.getState();
  discardFailedWrites();
  for (const write of failedWrites) await write.retry();
}

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(): () => void {
  const addCount = (delta: number): void =>
    useNotices.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + delta }));
  addCount(1);
  return () => addCount(-1);
}
