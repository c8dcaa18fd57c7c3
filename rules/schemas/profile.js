import { z } from 'zod';

import { ADULT_AGE, OLDEST_AGE } from '../age.js';
import { GENDERS, INTENTS, storedIntents } from '../choices.js';
import { LIMITS } from '../limits.js';
import { cityIdField, typedText, zoneField } from './fields.js';

const PHOTO_HELP = 'Add at least one photo.';
const INTENT_HELP = 'Choose what you are open to: dating, friends, both or networking.';
const GENDER_HELP = 'Choose a gender: woman, man or non-binary.';
const AGE_HELP = `Ages must be whole numbers from ${ADULT_AGE} to ${OLDEST_AGE}.`;

const genderField = z.enum(GENDERS, { error: GENDER_HELP });
const wantedAge = z.int({ error: AGE_HELP }).min(ADULT_AGE, AGE_HELP).max(OLDEST_AGE, AGE_HELP);

const fields = {
  name: typedText({ label: 'Your name', max: LIMITS.nameLength, required: 'Enter your name.' }),
  bio: typedText({ label: 'Your bio', max: LIMITS.bioLength, multiline: true }),
  photoKeys: z
    .array(z.string().regex(/^[\w-]{1,64}$/, "One of the photos isn't yours. Add it again."), { error: PHOTO_HELP })
    .min(1, PHOTO_HELP)
    .max(LIMITS.photos, `You can have up to ${LIMITS.photos} photos.`)
    .refine((keys) => new Set(keys).size === keys.length, 'The same photo is there twice.'),
  intents: z
    .array(z.enum([...INTENTS, 'both'], { error: INTENT_HELP }), { error: INTENT_HELP })
    .min(1, INTENT_HELP)
    .overwrite(storedIntents),
  gender: genderField,
  seeGenders: z
    .array(genderField, { error: GENDER_HELP })
    .overwrite((chosen) => GENDERS.filter((gender) => chosen.includes(gender))),
  seeAges: z
    .object({ min: wantedAge, max: wantedAge }, { error: AGE_HELP })
    .refine(({ min, max }) => min <= max, "The youngest age can't be above the oldest.")
    .nullable(),
  city: typedText({ label: 'Your city', max: LIMITS.cityLength, required: 'Enter your city.' }),
  cityId: cityIdField.nullable(),
  timezone: zoneField,
};

export const profileSchema = z.object({
  ...fields,
  bio: fields.bio.default(''),
  seeGenders: fields.seeGenders.default([]),
  seeAges: fields.seeAges.default(null),
  cityId: fields.cityId.default(null),
});

export const profileChangeSchema = z.object(fields).partial();
