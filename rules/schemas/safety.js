import { z } from 'zod';

import { GROUNDS_TO_REPORT, REPORT_TARGETS } from '../choices.js';
import { LIMITS } from '../limits.js';
import { idField, typedText } from './fields.js';

export const reportSchema = z.object({
  targetType: z.enum(REPORT_TARGETS, { error: 'You can report a profile, a message or a plan.' }),
  targetId: idField,
  reason: z.enum(GROUNDS_TO_REPORT, { error: 'Choose a reason for the report.' }),
  note: typedText({ label: 'Your note', max: LIMITS.reportNoteLength, multiline: true }).nullish(),
});
