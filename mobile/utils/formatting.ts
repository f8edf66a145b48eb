import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export function formatDate(timestamp: string, now: Date): string {
  return format(timestamp, isSameYear(timestamp, now) ? 'MMM d' : 'MMM d, yyyy');
}

export function formatDateTime(timestamp: string, now: Date): string {
  const relativeDay = ['Today', 'Yesterday'][differenceInCalendarDays(now, timestamp)];
  return `${relativeDay ?? formatDate(timestamp, now)}, ${format(timestamp, 'p')}`;
}

/** `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

export function formatQuote(text: string): string {
  return `“${text}”`;
}

/** Joins the labels that are present. */
export function joinLabels(labels: readonly (string | false | undefined)[], separator = ', '): string {
  return labels.filter(Boolean).join(separator);
}
