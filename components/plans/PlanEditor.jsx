import { PLAN_LIMITS } from '@tonight/rules/plans';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { PlaceField } from './PlaceField';
import { Button } from '../Button';
import { Card } from '../Card';
import { ChipGroup } from '../ChipGroup';
import { DateTimeField } from '../DateTimeField';
import { DiscardGuard } from '../DiscardGuard';
import { ErrorText } from '../ErrorText';
import { FormField } from '../FormField';
import { Loaded } from '../Loaded';
import { OfflineNote } from '../OfflineNote';
import { Screen } from '../Screen';
import { goBack } from '../ScreenHeader';
import { CancelPlanButton } from './CancelPlanButton';
import { PlanGone } from './PlanGone';
import { CATEGORY_LABELS } from '@/constants/labels';
import { useOffline } from '@/hooks/useOffline';
import { usePlanForm } from '@/hooks/usePlanForm';
import { usePlan, usePlanAction, useSavePlan } from '@/hooks/usePlans';

const { titleLength, placeLength, fewestSeats, mostSeats } = PLAN_LIMITS;

export function PlanEditor({ plan }) {
  const offline = useOffline();
  const { control, handleSubmit, setError, formState } = usePlanForm(plan);
  const save = useSavePlan(plan?.id);
  const act = usePlanAction(plan?.id);
  const savedId = (save.data ?? act.data)?.id;
  const editing = Boolean(plan);

  // Leaves only once the guard has seen that nothing is left to lose.
  useEffect(() => {
    if (savedId && editing) goBack(`/plans/${savedId}`);
    else if (savedId) router.replace(`/plans/${savedId}`);
  }, [savedId, editing]);

  const markField = ({ field, message }) => ['localStart', 'capacity'].includes(field) && setError(field, { message });
  const footer = (
    <>
      <ErrorText>{Object.keys(formState.errors).length ? 'Check the marked fields.' : save.error?.message}</ErrorText>
      <OfflineNote action={editing ? 'save' : 'post it'} />
      <Button
        label={editing ? 'Save changes' : 'Post plan'}
        busy={save.isPending}
        disabled={offline}
        onPress={handleSubmit((details) => save.mutate(details, { onError: markField }))}
      />
    </>
  );
  return (
    <Screen title={editing ? 'Edit plan' : 'Post a plan'} back="/plans" footer={footer}>
      <Card style={styles.fields}>
        <FormField control={control} name="title" label="Title" placeholder="What's the plan?" limit={titleLength} />
        <FormField control={control} name="category" as={ChipGroup} label="Category" options={CATEGORY_LABELS} />
      </Card>
      <Card style={styles.fields}>
        <FormField control={control} name="pin" as={PlaceField} />
        <FormField
          control={control}
          name="placeName"
          label="Meeting place"
          placeholder="Its name or address"
          hint="Members nearby can see the place and the pin, so choose somewhere public."
          limit={placeLength}
        />
      </Card>
      <Card style={styles.fields}>
        <FormField
          control={control}
          name="localStart"
          as={DateTimeField}
          label="Start"
          hint="In the place's own time."
        />
        <FormField
          control={control}
          name="capacity"
          label="Capacity"
          icon="people-outline"
          inputMode="numeric"
          hint={`${fewestSeats} to ${mostSeats} people, you included.`}
        />
      </Card>
      {editing && <CancelPlanButton act={act} />}
      <DiscardGuard when={formState.isDirty && !savedId} />
    </Screen>
  );
}

export function EditPlanScreen() {
  const query = usePlan(useLocalSearchParams().id);
  if (query.data && query.data.role !== 'host') return <Redirect href={`/plans/${query.data.id}`} />;
  if (query.data) return <PlanEditor plan={query.data} />;
  return (
    <Screen title="Edit plan" back="/plans">
      <Loaded query={query} gone={<PlanGone />} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: 18 } });
