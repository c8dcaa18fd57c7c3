import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { PhotoGrid } from './PhotoGrid';
import { AboutFields, MeetingFields } from './ProfileFields';
import { Button } from '../Button';
import { Card } from '../Card';
import { DiscardGuard } from '../DiscardGuard';
import { ErrorText } from '../ErrorText';
import { Screen } from '../Screen';
import { goBack } from '../ScreenHeader';
import { useMe, useProfileChange } from '@/hooks/useMe';
import { usePhotosUploading } from '@/hooks/usePhotos';
import { formValuesOf, useProfileForm } from '@/hooks/useProfileForm';
import { toast } from '@/src/services/toasts';

export function EditProfile() {
  const form = useProfileForm(formValuesOf(useMe().profile));
  const uploading = usePhotosUploading();
  const save = useProfileChange();
  const { isDirty, errors } = form.formState;

  // Leaves only once the guard has seen that nothing is left to lose.
  useEffect(() => {
    if (!save.isSuccess) return;
    toast('Profile saved.', { tone: 'success' });
    goBack('/you');
  }, [save.isSuccess]);

  // The field at fault may be scrolled out of sight.
  const problem = Object.keys(errors).length > 0 ? 'Check the fields marked above.' : save.error?.message;
  const footer = (
    <>
      <ErrorText>{problem}</ErrorText>
      <Button
        label="Save"
        busy={uploading || save.isPending}
        onPress={form.handleSubmit((profile) => save.mutate(profile))}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title="Edit profile" back="/you" footer={footer}>
        <Card>
          <PhotoGrid label="Photos" />
        </Card>
        <Card style={styles.fields}>
          <AboutFields />
        </Card>
        <Card style={styles.fields}>
          <MeetingFields />
        </Card>
      </Screen>
      <DiscardGuard when={(isDirty || uploading) && !save.isSuccess} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({ fields: { gap: 18 } });
