import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const LONGEST_SIDE = 1600;

/** The local addresses of up to `most` photos. The system's picker needs no permission. */
export async function choosePhotos(most) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    orderedSelection: true,
  });
  return (assets ?? []).map((asset) => asset.uri);
}

/** Redraws a photo as a JPEG of modest size. That also turns it upright and drops its location. */
export async function toUploadableJpeg(uri) {
  try {
    let image = await ImageManipulator.manipulate(uri).renderAsync();
    if (Math.max(image.width, image.height) > LONGEST_SIDE) {
      const side = image.width > image.height ? 'width' : 'height';
      image = await ImageManipulator.manipulate(image)
        .resize({ [side]: LONGEST_SIDE })
        .renderAsync();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
  } catch (cause) {
    throw new Error("This device can't read that file. Choose a JPEG or PNG photo.", { cause });
  }
}
