import { zodResolver } from '@hookform/resolvers/zod';
import { ageOn, OLDEST_AGE } from '@tonight/rules/age';
import { ageGateSchema } from '@tonight/rules/schemas/account';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { StepCard } from './StepCard';
import { TermsCheck } from './TermsCheck';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { DateField } from '../DateField';
import { FormField } from '../FormField';
import { AccountExits } from '../shell/AccountExits';
import { useSetMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { passAgeGate } from '@/src/api/account';
import { calendarDate, deviceZone, longDate } from '@/src/utils/time';

const NO_DATE = 'Choose your date of birth.';

export function AgeScreen() {
  const setMe = useSetMe();
  const today = calendarDate(useNow());
  const [answer, setAnswer] = useState(null);
  const { control, handleSubmit, setError, getValues } = useForm({
    resolver: zodResolver(ageGateSchema),
    defaultValues: { birthDate: null, acceptsTerms: false, timezone: deviceZone() },
  });

  const review = handleSubmit(
    (values) => {
      const age = ageOn(values.birthDate, today);
      // A slip of the finger must not reach the server, whose refusal is permanent.
      if (values.birthDate >= today || age > OLDEST_AGE)
        setError('birthDate', { message: 'Check the year of that date.' });
      else setAnswer({ values, age });
    },
    () => getValues('birthDate') || setError('birthDate', { message: NO_DATE }),
  );

  return (
    <StepCard
      step={1}
      title="When were you born?"
      intro="Others see your age, never your birthday."
      below={<AccountExits />}
    >
      <FormField
        control={control}
        name="birthDate"
        as={DateField}
        label="Date of birth"
        wheel
        min={`${Number(today.slice(0, 4)) - OLDEST_AGE}-01-01`}
        max={today}
      />
      <FormField control={control} name="acceptsTerms" as={TermsCheck} />
      <Button label="Continue" onPress={review} />
      {answer && (
        <ConfirmDialog
          title={`You're ${answer.age}. Is that right?`}
          message={`You entered ${longDate(answer.values.birthDate)}. It can't be changed later.`}
          confirmLabel={`Yes, I'm ${answer.age}`}
          cancelLabel="Change the date"
          onConfirm={() => passAgeGate(answer.values).then(setMe)}
          onClose={() => setAnswer(null)}
        />
      )}
    </StepCard>
  );
}
