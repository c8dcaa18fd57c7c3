import { LIMITS } from '@tonight/rules/limits';

import { ChipGroup } from '../ChipGroup';
import { FormField } from '../FormField';
import { IntentChips } from '../IntentChips';
import { CityField } from '../city/CityField';
import { GENDER_LABELS, SEEN_GENDER_LABELS } from '@/constants/labels';

export function AboutFields() {
  return (
    <>
      <FormField
        name="name"
        label="Name"
        icon="person-outline"
        hint="Others see only the first word."
        limit={LIMITS.nameLength}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField name="gender" as={ChipGroup} label="I am" options={GENDER_LABELS} />
      <FormField
        name="bio"
        label="Bio (optional)"
        placeholder="What does a good night look like?"
        multiline
        limit={LIMITS.bioLength}
      />
    </>
  );
}

export function MeetingFields() {
  return (
    <>
      <FormField name="city" as={CityField} autofill />
      <FormField name="intents" as={IntentChips} />
      <FormField
        name="seeGenders"
        as={ChipGroup}
        multiple
        label="Who do you want to see? (optional)"
        hint="Leave empty to see everyone."
        options={SEEN_GENDER_LABELS}
      />
    </>
  );
}
