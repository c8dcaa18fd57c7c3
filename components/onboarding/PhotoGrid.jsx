import { LIMITS } from '@tonight/rules/limits';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PhotoSlot } from './PhotoSlot';
import { Field } from '../Field';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { usePhotoUploads } from '@/hooks/usePhotos';
import { choosePhotos } from '@/src/services/photos';
import { toast, toastError } from '@/src/services/toasts';

/** The profile form's photos: add, reorder, remove and retry. */
export function PhotoGrid({ label }) {
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name: 'photoKeys' });
  const { value: keys, onChange } = field;
  const { waiting, upload, discard, urlOf } = usePhotoUploads({
    onUploaded: (key) => onChange([...getValues('photoKeys'), key]),
  });
  const [menu, setMenu] = useState(null);
  const room = LIMITS.photos - keys.length - waiting.length;

  async function add() {
    const uris = await choosePhotos(room);
    if (uris.length > room) toast(`You can have ${LIMITS.photos} photos, so the last ones were left out.`);
    uris.slice(0, room).forEach(upload);
  }

  function offerMoves(key, index) {
    const others = () => getValues('photoKeys').filter((other) => other !== key);
    const moveTo = (place) => () => onChange([...others().slice(0, place), key, ...others().slice(place)]);
    const choices = [
      index > 0 && { title: 'Make it my main photo', icon: 'star-outline', act: moveTo(0) },
      index > 1 && { title: 'Move earlier', icon: 'arrow-back', act: moveTo(index - 1) },
      index < keys.length - 1 && { title: 'Move later', icon: 'arrow-forward', act: moveTo(index + 1) },
      { title: 'Remove', icon: 'trash-outline', danger: true, act: () => onChange(others()) },
    ];
    setMenu({ title: `Photo ${index + 1}`, choices: choices.filter(Boolean) });
  }

  function offerRetry(uri) {
    const choices = [
      { title: 'Try again', icon: 'refresh', act: () => upload(uri) },
      { title: 'Remove', icon: 'trash-outline', danger: true, act: () => discard(uri) },
    ];
    setMenu({ title: "This photo wasn't added", choices });
  }

  const failure = waiting.find((photo) => photo.error)?.error.message;
  return (
    <Field label={label} error={failure ?? fieldState.error?.message} hint="Tap a photo to move or remove it.">
      <View style={styles.grid}>
        {keys.map((key, index) => (
          <PhotoSlot
            key={key}
            state="saved"
            url={urlOf(key)}
            main={index === 0}
            label={`Photo ${index + 1}`}
            onPress={() => offerMoves(key, index)}
          />
        ))}
        {waiting.map(({ uri, error }) =>
          error ? (
            <PhotoSlot key={uri} state="failed" url={uri} label="Photo not added" onPress={() => offerRetry(uri)} />
          ) : (
            <PhotoSlot key={uri} state="sending" url={uri} label="Uploading a photo" />
          ),
        )}
        {Array.from({ length: room }, (_, index) => (
          <PhotoSlot key={index} state="empty" label="Add a photo" onPress={() => add().catch(toastError)} />
        ))}
      </View>
      {menu && (
        <Sheet title={menu.title} onClose={() => setMenu(null)}>
          <View>
            {menu.choices.map(({ act, ...row }) => (
              <ListRow
                key={row.title}
                {...row}
                trailing={null}
                onPress={() => {
                  setMenu(null);
                  act();
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 } });
