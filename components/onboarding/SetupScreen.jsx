import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';

import { PhotoGrid } from './PhotoGrid';
import { AboutFields, MeetingFields } from './ProfileFields';
import { StepCard } from './StepCard';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { AccountExits } from '../shell/AccountExits';
import { useAccount } from '@/contexts/AccountContext';
import { useSetMe } from '@/hooks/useMe';
import { usePhotosUploading } from '@/hooks/usePhotos';
import { useProfileForm } from '@/hooks/useProfileForm';
import { putProfile } from '@/src/api/account';

const DRAFT_KEY = 'profile-draft';
const STEPS = [
  {
    title: 'Who are you?',
    intro: 'This is what people see when you go on.',
    Fields: AboutFields,
    names: ['name', 'gender', 'bio'],
  },
  {
    title: 'Add your photos',
    intro: 'One is enough and six is the most. Lead with a clear one of your face.',
    Fields: PhotoGrid,
    names: ['photoKeys'],
  },
  {
    title: 'Where are you?',
    intro: 'Others see the city, never your position.',
    Fields: MeetingFields,
    names: ['city', 'intents', 'seeGenders'],
  },
];

function Steps({ draft }) {
  const { storage } = useAccount();
  const setMe = useSetMe();
  const uploading = usePhotosUploading();
  const [index, setIndex] = useState(draft?.index ?? 0);
  const form = useProfileForm(draft?.values);
  const { subscribe, getValues, handleSubmit, clearErrors } = form;
  const save = useMutation({
    mutationFn: putProfile,
    onSuccess: (me) => storage.removeItem(DRAFT_KEY).then(() => setMe(me)),
  });

  useEffect(() => {
    const keep = () => storage.setItem(DRAFT_KEY, { index, values: getValues() });
    keep();
    return subscribe({ formState: { values: true }, callback: keep });
  }, [index, storage, subscribe, getValues]);

  useEffect(() => {
    if (index === 0 || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setIndex(index - 1);
      return true;
    });
    return () => listener.remove();
  }, [index]);

  const last = index === STEPS.length - 1;
  // The whole form is checked at each step, and only the steps reached so far may hold it up.
  function proceed(errors, profile) {
    const faulty = STEPS.findIndex(({ names }) => names.some((name) => errors[name]));
    if (faulty !== -1 && faulty <= index) return setIndex(faulty);
    if (last) return save.mutate(profile);
    clearErrors();
    setIndex(index + 1);
  }
  const submit = handleSubmit(
    (profile) => proceed({}, profile),
    (errors) => proceed(errors),
  );

  const { title, intro, Fields } = STEPS[index];
  return (
    <FormProvider {...form}>
      <StepCard
        key={index}
        step={index + 2}
        title={title}
        intro={intro}
        back={index > 0 && (() => setIndex(index - 1))}
        below={index === 0 && <AccountExits />}
      >
        <Fields />
        <ErrorText>{last && save.error?.message}</ErrorText>
        <Button label={last ? 'Finish' : 'Continue'} busy={uploading || save.isPending} onPress={submit} />
      </StepCard>
    </FormProvider>
  );
}

/** One form in three steps. It is kept on the device as it is filled in, so that setup resumes where it was left. */
export function SetupScreen() {
  const { storage } = useAccount();
  const draft = useQuery({ queryKey: [DRAFT_KEY], queryFn: () => storage.getItem(DRAFT_KEY), gcTime: 0 });
  return draft.isPending ? null : <Steps draft={draft.data} />;
}
