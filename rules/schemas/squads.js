import { z } from 'zod';

import { ARRIVAL_STATES, SQUAD_LIMITS } from '../squads.js';
import { idField, typedText } from './fields.js';

const { nameLength, codeLength } = SQUAD_LIMITS;
const CODE_HELP = `An invite code is ${codeLength} letters and digits.`;

const inviteCode = z
  .string({ error: CODE_HELP })
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase())
  .regex(new RegExp(`^[A-Z\\d]{${codeLength}}$`), CODE_HELP);

export const squadSchema = z.object({
  name: typedText({ label: "A squad's name", max: nameLength, required: 'Give your squad a name.' }),
});
export const inviteCodeSchema = z.object({ inviteCode });
export const arrivalSchema = z.object({ state: z.enum(ARRIVAL_STATES, { error: 'Choose in, ready or late.' }) });

export const nightSchema = z
  .object({ userId: idField, inviteCode })
  .partial()
  .refine((to) => Boolean(to.userId) !== Boolean(to.inviteCode), "Invite a match, or give another squad's code.");
