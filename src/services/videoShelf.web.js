// Videos that wait to be sent, by their message's client id. IndexedDB holds them across a reload.
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import { assertVideoFits } from '../utils/videoSize';

const shelf = createStore('tonight-unsent-videos', 'videos');

export const videoShelf = {
  async put(id, uri) {
    const blob = await (await fetch(uri)).blob();
    assertVideoFits(blob.size);
    // Safari's private windows store bytes, but not blobs.
    await set(id, await blob.arrayBuffer(), shelf);
  },
  async lend(id, work) {
    const bytes = await get(id, shelf);
    const uri = bytes && URL.createObjectURL(new Blob([bytes]));
    return work(uri).finally(() => URL.revokeObjectURL(uri));
  },
  erase: (id) => del(id, shelf),
  async keepOnly(ids) {
    const strays = (await keys(shelf)).filter((id) => !ids.includes(id));
    await delMany(strays, shelf);
  },
  dropRecording: (uri) => URL.revokeObjectURL(uri),
};
