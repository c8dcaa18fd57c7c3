import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { dateField, emailField, zoneField } from './fields.js';

const CODE_HELP = `Enter the ${LIMITS.codeDigits}-digit code from the email.`;

export const codeRequestSchema = z.object({ email: emailField });

export const emailProofSchema = z.object({
  email: emailField,
  code: z
    .string({ error: CODE_HELP })
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), CODE_HELP),
});

export const ageGateSchema = z.object({
  birthDate: dateField('Your date of birth'),
  timezone: zoneField,
  acceptsTerms: z.literal(true, { error: 'Accept the terms to continue.' }),
});
