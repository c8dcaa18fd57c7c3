import { z } from 'zod';

import { PLAN_CATEGORIES, PLAN_LIMITS } from '../plans.js';
import { instantField, latitudeField, longitudeField, typedText } from './fields.js';

const { titleLength, placeLength, fewestSeats, mostSeats } = PLAN_LIMITS;
const CAPACITY_HELP = `A plan is for ${fewestSeats} to ${mostSeats} people, you included.`;
const START_HELP = 'Choose a date and a time.';

export const categoryField = z.enum(PLAN_CATEGORIES, { error: 'Choose a category.' });

const wallClock = z.object({ date: z.iso.date(), time: z.iso.time({ precision: -1 }) });

/** The start is an instant (`startsAt`), or what clocks at the place will show (`localStart`). */
export const planSchema = z
  .object({
    title: typedText({ label: 'The title', max: titleLength, required: 'Give your plan a title.' }),
    category: categoryField,
    placeName: typedText({ label: "The place's name", max: placeLength, required: 'Name the place where you meet.' }),
    lat: latitudeField,
    lon: longitudeField,
    startsAt: instantField('The start').optional(),
    localStart: z
      .object({ date: z.string().nullish(), time: z.string().nullish() }, { error: START_HELP })
      .refine((start) => wallClock.safeParse(start).success, START_HELP)
      .optional(),
    capacity: z.int({ error: CAPACITY_HELP }).min(fewestSeats, CAPACITY_HELP).max(mostSeats, CAPACITY_HELP),
  })
  .refine(({ startsAt, localStart }) => startsAt || localStart, { path: ['startsAt'], error: START_HELP });
