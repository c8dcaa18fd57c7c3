import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@tonight/rules/schemas/profile';
import { useForm } from 'react-hook-form';

import { deviceZone } from '@/src/utils/time';

const BLANK = { name: '', gender: null, bio: '', photoKeys: [], city: null, intents: [], seeGenders: [] };
const checkProfile = zodResolver(profileSchema.omit({ seeAges: true }));

/** The form of setup and of Edit profile. It holds `city` as the city field does, and submits what the server takes. */
export function useProfileForm(start) {
  return useForm({
    defaultValues: { ...BLANK, ...start },
    resolver: ({ city, ...values }, ...rest) =>
      checkProfile({ ...values, city: city?.name, cityId: city?.id ?? null, timezone: deviceZone() }, ...rest),
  });
}

export function formValuesOf({ name, gender, bio, photoKeys, city, cityId, intents, seeGenders }) {
  return { name, gender, bio, photoKeys, city: { name: city, id: cityId }, intents, seeGenders };
}
