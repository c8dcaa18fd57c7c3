export const ADULT_AGE = 18;
export const OLDEST_AGE = 120;

/**
 * Whole years between two calendar dates (YYYY-MM-DD). Comparing month and day as text makes
 * 29 February turn on 1 March in common years.
 */
export function ageOn(birthDate, date) {
  const years = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return date.slice(5, 10) < birthDate.slice(5, 10) ? years - 1 : years;
}

/** The calendar date on which someone turns `age`. */
export function dateOfTurning(birthDate, age) {
  const [year, month, day] = birthDate.split('-').map(Number);
  return new Date(Date.UTC(year + age, month - 1, day)).toISOString().slice(0, 10);
}
