import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import type {TFunction} from 'i18next';

import type {Language} from '@domain/settings';
import type {PlatformServices} from '@platform/PlatformServices';

const DATE_LOCALES = {en: enUS, es};
// The no-break space keeps "AM" on the line of its time.
const TWELVE_HOUR_PATTERN = 'h:mm\u00a0a';

type DateValue = Date | string | number;

/** Formats in the device's time zone. */
export function createDateFormatter(
  t: TFunction,
  language: Language,
  {clock, deviceLocale}: Pick<PlatformServices, 'clock' | 'deviceLocale'>,
) {
  /** `pattern` is a date-fns format string. */
  function formatDate(date: DateValue, pattern: string): string {
    return format(date, pattern, {locale: DATE_LOCALES[language]});
  }

  function formatTime(date: DateValue): string {
    return formatDate(date, deviceLocale.uses24HourClock() ? 'HH:mm' : TWELVE_HOUR_PATTERN);
  }

  /** "Jan 2", with the year when it is not the current one. */
  function formatShortDate(date: DateValue): string {
    const isCurrentYear = isSameYear(date, clock.getWallTimeMs());
    return formatDate(date, isCurrentYear ? t('common.datePatterns.dayAndMonth') : 'PP');
  }

  /** "Today", "Yesterday" or "Wed, Jan 6". */
  function formatRelativeDay(date: DateValue): string {
    switch (differenceInCalendarDays(clock.getWallTimeMs(), date)) {
      case 0:
        return t('common.today');
      case 1:
        return t('common.yesterday');
      default:
        return `${formatDate(date, 'EEE')}, ${formatShortDate(date)}`;
    }
  }

  /** "Friday, January 8, 2027 · 8:05 AM". */
  function formatFullDateTime(date: DateValue): string {
    return `${formatDate(date, t('common.datePatterns.full'))} · ${formatTime(date)}`;
  }

  return {formatDate, formatTime, formatShortDate, formatRelativeDay, formatFullDateTime};
}
