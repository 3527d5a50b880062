import { create } from 'zustand';

/** The day that the Schedule tab shows. Saving or importing events moves it to them. */
export const useSelectedDay = create<{ day: Date | null }>(() => ({ day: null }));

export function selectDay(day: Date): void {
  useSelectedDay.setState({ day });
}
