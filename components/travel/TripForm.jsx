import { zodResolver } from '@hookform/resolvers/zod';
import { tripSchema } from '@tonight/rules/schemas/travel';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '../Button';
import { Card } from '../Card';
import { DateField } from '../DateField';
import { ErrorText } from '../ErrorText';
import { FormField } from '../FormField';
import { OfflineNote } from '../OfflineNote';
import { Text } from '../Text';
import { CityField } from '../city/CityField';
import { useOffline } from '@/hooks/useOffline';
import { useSaveTrip } from '@/hooks/useTrip';
import { serverNow } from '@/src/api/clock';
import { toast } from '@/src/services/toasts';
import { calendarDate } from '@/src/utils/time';

const checkTrip = zodResolver(tripSchema);

function startingValues(trip) {
  const today = calendarDate(serverNow());
  return { cityId: trip && { id: trip.cityId, name: trip.name }, from: trip?.from ?? today, to: trip?.to ?? today };
}

export function TripForm({ trip }) {
  const offline = useOffline();
  const save = useSaveTrip();
  // The form holds the whole city under `cityId`, so that the schema's error lands beside that field.
  const { control, handleSubmit } = useForm({
    defaultValues: startingValues(trip),
    resolver: (values, ...rest) => checkTrip({ ...values, cityId: values.cityId?.id }, ...rest),
  });
  const from = useWatch({ control, name: 'from' });
  const onSuccess = (me) => toast(`Travel Mode is on for ${me.trip.name}.`, { tone: 'success' });

  return (
    <Card>
      <FormField control={control} name="cityId" as={CityField} label="Where to?" knownOnly />
      <FormField control={control} name="from" as={DateField} label="First day" />
      <FormField control={control} name="to" as={DateField} label="Last day" min={from ?? undefined} />
      <Text variant="small">
        {'It starts when you save and ends at 5 AM after your last day. While you’re on, people there see you as '}
        {'“Visiting”, with your dates, and people at home don’t see you.'}
      </Text>
      <ErrorText>{save.error?.message}</ErrorText>
      <OfflineNote action="save a trip" />
      <Button
        label={trip ? 'Update trip' : 'Start Travel Mode'}
        busy={save.isPending}
        disabled={offline}
        onPress={handleSubmit((values) => save.mutate(values, { onSuccess }))}
      />
    </Card>
  );
}
