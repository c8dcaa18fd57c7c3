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

const providerField = z.literal('oidc', { error: "That sign-in provider isn't known." });
const PROOF_HELP = "That sign-in didn't finish. Start it again.";
const proofField = (max) => z.string({ error: PROOF_HELP }).min(1, PROOF_HELP).max(max, PROOF_HELP);

export const providerStartSchema = z.object({
  provider: providerField,
  platform: z.enum(['web', 'phone'], { error: 'The platform must be web or phone.' }),
});

export const proofSchema = z.discriminatedUnion(
  'provider',
  [
    emailProofSchema.extend({ provider: z.literal('email').optional() }),
    z.object({ provider: providerField, attempt: proofField(100), answer: proofField(8000) }),
  ],
  { error: "Send an email address and its code, or a provider's proof." },
);

export const ageGateSchema = z.object({
  birthDate: dateField('Your date of birth'),
  timezone: zoneField,
  acceptsTerms: z.literal(true, { error: 'Accept the terms to continue.' }),
});
