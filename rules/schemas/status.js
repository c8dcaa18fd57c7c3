import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { instantField, latitudeField, longitudeField, radiusField, typedText } from './fields.js';

export const statusChangeSchema = z
  .object({
    active: z.boolean({ error: 'Give active as true or false.' }),
    lat: latitudeField,
    lon: longitudeField,
    endsAt: instantField('The end time').nullable(),
    radiusKm: radiusField,
    note: typedText({ label: 'Your note', max: LIMITS.noteLength }).nullable(),
  })
  .partial()
  .refine(({ active, lat }) => !active || lat !== undefined, 'Going on needs your position.')
  .refine(
    ({ lat, lon }) => (lat === undefined) === (lon === undefined),
    'A position needs both a latitude and a longitude.',
  );
