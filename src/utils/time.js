import { DAY_MS, MINUTE_MS } from '@tonight/rules/durations';

const LOCALE = 'en-US';
const twoDigits = (number) => String(number).padStart(2, '0');

export function deviceZone() {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "1:30 AM", for an HH:mm. */
export function twelveHour(time) {
  const [hours, minutes] = time.split(':');
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** "3 h 12 min", rounded up to a minute. */
export function spanText(ms) {
  const minutes = Math.max(1, Math.ceil(ms / MINUTE_MS));
  const hours = Math.floor(minutes / 60);
  return [hours && `${hours} h`, minutes % 60 && `${minutes % 60} min`].filter(Boolean).join(' ');
}

/** The device's calendar date at an instant, as YYYY-MM-DD. */
export function calendarDate(instant) {
  const date = new Date(instant);
  return `${String(date.getFullYear()).padStart(4, '0')}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** The device's wall clock at an instant, as HH:mm. */
export function wallTime(instant) {
  const date = new Date(instant);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** "1:30 AM", in the device's zone. */
export const clockTime = (instant) => twelveHour(wallTime(instant));

/** A calendar date and a wall time on this device. Noon exists on every day, whatever the clocks do. */
export function localInstant(date, time = '12:00') {
  return new Date(`${date}T${time}:00`);
}

/** "Jan 6", for a YYYY-MM-DD. */
function shortDate(date) {
  return localInstant(date).toLocaleDateString(LOCALE, { month: 'short', day: 'numeric' });
}

/** "Jan 6 – Jan 9", or one date for a single day. */
export function datesText({ from, to }) {
  return from === to ? shortDate(from) : `${shortDate(from)} – ${shortDate(to)}`;
}

/** "January 6, 2027", for a YYYY-MM-DD. */
export function longDate(date) {
  return localInstant(date).toLocaleDateString(LOCALE, { month: 'long', day: 'numeric', year: 'numeric' });
}

/** "Today", "Tomorrow", "Yesterday" or "Jan 6". */
export function dayText(instant, now) {
  const date = calendarDate(instant);
  const daysAhead = Math.round((Date.parse(date) - Date.parse(calendarDate(now))) / DAY_MS);
  return { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' }[daysAhead] ?? shortDate(date);
}
