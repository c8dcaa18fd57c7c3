import AsyncStorage from '@react-native-async-storage/async-storage';

import { removeFile } from './files';
import { isPresent } from './integrity';

// Models belong to the device and say nothing of an account, so they outlast signing out.
const KEY = 'tonight.models';

/** The packs that were downloaded, by id. Their files may have gone since. */
export const savedPacks = async () => JSON.parse(await AsyncStorage.getItem(KEY)) ?? {};

/** Each file once: packs share their engine. */
export function filesOf(packs) {
  const files = Object.values(packs).flatMap((pack) => Object.values(pack));
  return [...new Map(files.map((file) => [file.sha256, file])).values()];
}

export const bytesOf = (files) => files.reduce((sum, file) => sum + file.bytes, 0);

export const nameOf = (pack) =>
  filesOf([pack])
    .map(({ sha256 }) => sha256)
    .join();

export async function absentFiles(packs) {
  const files = filesOf(packs);
  const present = await Promise.all(files.map(isPresent));
  return files.filter((file, index) => !present[index]);
}

/** The pack, if all of it is on the device. */
export async function readyPack(id) {
  const pack = (await savedPacks())[id];
  return pack && (await absentFiles([pack])).length === 0 ? pack : undefined;
}

let saving = Promise.resolve();

/** Changes the list, one change at a time, and deletes the files that have left it. */
export function changePacks(change) {
  async function save() {
    const before = await savedPacks();
    const after = change(before);
    await AsyncStorage.setItem(KEY, JSON.stringify(after));
    const kept = filesOf(after).map(({ sha256 }) => sha256);
    await Promise.all(
      filesOf(before)
        .filter(({ sha256 }) => !kept.includes(sha256))
        .map(removeFile),
    );
  }
  saving = saving.then(save, save);
  return saving;
}
