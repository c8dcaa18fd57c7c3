import { z } from 'zod';

import { DAY_MS } from '../durations.js';
import { cityIdField, dateField } from './fields.js';

const LONGEST_TRIP_DAYS = 365;

export const tripSchema = z
  .object({ cityId: cityIdField, from: dateField('The first day'), to: dateField('The last day') })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: "The last day can't come before the first." })
  .refine(({ from, to }) => !(Date.parse(to) - Date.parse(from) >= LONGEST_TRIP_DAYS * DAY_MS), {
    path: ['to'],
    error: `A trip can last up to ${LONGEST_TRIP_DAYS} days.`,
  });
