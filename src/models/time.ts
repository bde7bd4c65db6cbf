import { moment } from './zoned-moment';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** Epoch milliseconds, or an ISO 8601 string with an offset. */
export type Instant = number | string;
/** A calendar date without a zone: YYYY-MM-DD. */
export type LocalDate = string;
/** The server-corrected time and the organisation's zone, which every displayed time uses. */
export type ZonedNow = { now: number; timeZone: string };

export function toMilliseconds(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

export function toIsoInstant(instant: Instant): string {
  return new Date(instant).toISOString();
}

/** A whole minute differs from the instants after it, because `now > deadline` changes there. */
export function isSameMinute(first: ZonedNow, second: ZonedNow): boolean {
  return (
    first.timeZone === second.timeZone &&
    Math.floor(first.now / MINUTE_MS) === Math.floor(second.now / MINUTE_MS) &&
    Math.ceil(first.now / MINUTE_MS) === Math.ceil(second.now / MINUTE_MS)
  );
}

export function formatInstant(instant: Instant, timeZone: string, format: string): string {
  return moment.tz(toMilliseconds(instant), timeZone).format(format);
}

export function getLocalDate(instant: Instant, timeZone: string): LocalDate {
  return formatInstant(instant, timeZone, ISO_DATE_FORMAT);
}

export function getStartOfDate(date: LocalDate, timeZone: string): number {
  return moment.tz(date, ISO_DATE_FORMAT, timeZone).valueOf();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date, ISO_DATE_FORMAT).add(dayCount, 'days').format(ISO_DATE_FORMAT);
}

export function formatLocalDate(date: LocalDate, format: string): string {
  return moment.utc(date, ISO_DATE_FORMAT).format(format);
}

/** Always 24-hour, whatever the phone's setting: "20:05". */
export function formatClockTime(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, 'HH:mm');
}

/** "Today", "Yesterday", "Tomorrow", "22 Dec", or "22 Dec 2025" beyond half a year. */
function formatRelativeDate(date: LocalDate, { now, timeZone }: ZonedNow): string {
  const dayCount = moment.utc(date).diff(moment.utc(getLocalDate(now, timeZone)), 'days');
  if (dayCount === 0) return 'Today';
  if (dayCount === -1) return 'Yesterday';
  if (dayCount === 1) return 'Tomorrow';
  return formatLocalDate(date, Math.abs(dayCount) > 183 ? 'D MMM YYYY' : 'D MMM');
}

/** "Today 09:40" or "22 Dec 10:15". */
export function formatDateAndTime(instant: Instant, clock: ZonedNow): string {
  const date = formatRelativeDate(getLocalDate(instant, clock.timeZone), clock);
  return `${date} ${formatClockTime(instant, clock.timeZone)}`;
}

/** "09:40" today, and with the date on any other day: "Yesterday 23:30". */
export function formatRecentTime(instant: Instant, clock: ZonedNow): string {
  const isToday = getLocalDate(instant, clock.timeZone) === getLocalDate(clock.now, clock.timeZone);
  return isToday ? formatClockTime(instant, clock.timeZone) : formatDateAndTime(instant, clock);
}

/** `formatDateAndTime` inside a sentence: "today 09:40". */
export function formatInlineDateAndTime(instant: Instant, clock: ZonedNow): string {
  return lowercaseFirstLetter(formatDateAndTime(instant, clock));
}

/** `formatRecentTime` inside a sentence: "yesterday 23:30". */
export function formatInlineRecentTime(instant: Instant, clock: ZonedNow): string {
  return lowercaseFirstLetter(formatRecentTime(instant, clock));
}

function lowercaseFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** "45 min", "2 h" or "1 h 30 min". */
export function formatMinutes(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return `${minutes}\u00a0min`;
  return minutes === 0 ? `${hours}\u00a0h` : `${hours}\u00a0h ${minutes}\u00a0min`;
}
