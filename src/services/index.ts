import type { ComponentType } from 'react';

import type { ThemePreference } from '@/constants/preferences';

import type { AdsService } from './ads';
import type { BillingService } from './billing';
import type { DatabaseService } from './database';
import type { DateInputProps } from './date-input';
import type { FilesService, PhotosService, SharingService } from './files';
import type { PrintingService } from './printing';

export type * from './ads';
export type * from './billing';
export type * from './database';
export type * from './date-input';
export type * from './files';
export type * from './printing';

/** The implementations that an entry point passes to `registerApp`. */
export interface Services {
  database: DatabaseService;
  files: FilesService;
  sharing: SharingService;
  photos: PhotosService;
  printing: PrintingService;
  DateInput: ComponentType<DateInputProps>;
  /** Applies the theme to the keyboard, dialogs and system bars. */
  setNativeTheme?: (theme: ThemePreference) => void;
  ads?: AdsService;
  billing?: BillingService;
}
