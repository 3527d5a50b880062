import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import type { TFunction } from 'i18next';

import { hasStartTime, parseStartAt, type StartAt } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

import type { en } from './en';

export function formatDate(
  t: TFunction,
  date: Date,
  pattern: keyof typeof en.datePatterns,
): string {
  return format(date, t(`datePatterns.${pattern}`), {
    locale: t('common.languageCode') === 'en' ? enUS : ko,
  });
}

export function formatStartTime(t: TFunction, startAt: StartAt): string {
  return hasStartTime(startAt)
    ? formatDate(t, parseStartAt(startAt), 'time')
    : t('schedule.timeToBeSet');
}

export function formatStart(t: TFunction, startAt: StartAt): string {
  return joinDetails(formatDate(t, parseStartAt(startAt), 'fullDate'), formatStartTime(t, startAt));
}
