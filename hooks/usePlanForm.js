import { zodResolver } from '@hookform/resolvers/zod';
import { planSchema } from '@tonight/rules/schemas/plans';
import { useForm } from 'react-hook-form';

import { serverNow } from '@/src/api/clock';
import { calendarDate } from '@/src/utils/time';

const checkPlan = zodResolver(planSchema);
const NO_PIN = { type: 'required', message: 'Search for the town or district, and pick it from the list.' };

function startingValues(plan) {
  if (!plan) {
    const localStart = { date: calendarDate(serverNow()), time: null };
    return { title: '', category: null, placeName: '', pin: null, localStart, capacity: '4' };
  }
  const { title, category, placeName, lat, lon, localStart, capacity } = plan;
  return { title, category, placeName, pin: { lat, lon }, localStart, capacity: String(capacity) };
}

/** The editor's form. It holds one `pin` and the capacity as typed, and submits what the server takes. */
export function usePlanForm(plan) {
  return useForm({
    defaultValues: startingValues(plan),
    async resolver({ pin, capacity, ...values }, ...rest) {
      const result = await checkPlan({ ...values, ...pin, capacity: Number(capacity) }, ...rest);
      const { lat, lon, ...errors } = result.errors;
      return { ...result, errors: lat || lon ? { ...errors, pin: NO_PIN } : errors };
    },
  });
}
