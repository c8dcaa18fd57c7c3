import { ADULT_AGE, OLDEST_AGE } from '@tonight/rules/age';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../ChipGroup';
import { EditSheet } from '../EditSheet';
import { Field } from '../Field';
import { IntentChips } from '../IntentChips';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { SEEN_GENDER_LABELS } from '@/constants/labels';
import { useMe, useProfileChange } from '@/hooks/useMe';

const FIELDS = ['intents', 'seeGenders', 'seeAges'];

function draftOf({ intents, seeGenders, seeAges }) {
  const typed = (age, bound) => (age && age !== bound ? String(age) : '');
  return { intents, seeGenders, youngest: typed(seeAges?.min, ADULT_AGE), oldest: typed(seeAges?.max, OLDEST_AGE) };
}

function changesOf({ youngest, oldest, ...chosen }) {
  const [min, max] = [youngest.trim(), oldest.trim()];
  return { ...chosen, seeAges: min || max ? { min: Number(min || ADULT_AGE), max: Number(max || OLDEST_AGE) } : null };
}

export function PreferencesSheet({ onClose }) {
  const saved = draftOf(useMe().profile);
  const [draft, setDraft] = useState(saved);
  const { mutate, error, isPending, reset } = useProfileChange();
  const errorOf = (field) => (error?.field === field ? error.message : undefined);
  const bind = (name) => ({
    value: draft[name],
    onChange(value) {
      setDraft({ ...draft, [name]: value });
      if (error) reset();
    },
  });
  const age = { inputMode: 'numeric', maxLength: 3, style: styles.age };

  return (
    <EditSheet
      title="Preferences"
      unsaved={JSON.stringify(draft) !== JSON.stringify(saved)}
      busy={isPending}
      error={!FIELDS.includes(error?.field) && error?.message}
      onSave={() => mutate(changesOf(draft), { onSuccess: onClose })}
      onClose={onClose}
    >
      <Text>{"They work both ways: anyone you leave out can't see you either."}</Text>
      <IntentChips {...bind('intents')} error={errorOf('intents')} />
      <ChipGroup
        multiple
        label="Who do you want to see? (optional)"
        hint="Leave empty to see everyone."
        options={SEEN_GENDER_LABELS}
        {...bind('seeGenders')}
      />
      <Field hint="Leave empty for any age." error={errorOf('seeAges')}>
        <View style={styles.ages}>
          <TextField label="Youngest age" placeholder={String(ADULT_AGE)} {...age} {...bind('youngest')} />
          <TextField label="Oldest age" placeholder="Any" {...age} {...bind('oldest')} />
        </View>
      </Field>
    </EditSheet>
  );
}

const styles = StyleSheet.create({ ages: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 }, age: { flex: 1 } });
