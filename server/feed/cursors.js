import { createCipheriv, createDecipheriv } from 'node:crypto';

import { scatter } from './model/person.js';
import { invalid } from '../platform/refusal.js';

const BLOCK_BYTES = 16;

/**
 * A cursor is one AES block: a place in the viewer's order, and 48 bits that tie it to that viewer, cell and night.
 * Enciphering a single block is a keyed permutation, so it hides the place, and any change garbles those bits.
 */
export function createCursors(key) {
  const cipher = createCipheriv('aes-256-ecb', key, null).setAutoPadding(false);
  const decipher = createDecipheriv('aes-256-ecb', key, null).setAutoPadding(false);
  const block = Buffer.alloc(BLOCK_BYTES);
  const ownerOf = ({ turn, spot }) => (turn >>> 0) * 0x10000 + (scatter(spot.cell | 0) >>> 16);

  return {
    seal({ place, order }, viewer) {
      block.writeUIntBE(place, 0, 6);
      block.writeUInt32BE(order, 6);
      block.writeUIntBE(ownerOf(viewer), 10, 6);
      return cipher.update(block).toString('base64url');
    },
    open(cursor, viewer) {
      const sealed = Buffer.from(cursor, 'base64url');
      const plain = sealed.length === BLOCK_BYTES ? decipher.update(sealed) : null;
      if (plain?.readUIntBE(10, 6) !== ownerOf(viewer)) {
        throw invalid('This list is out of date. Refresh it to start from the top.', 'cursor');
      }
      return { place: plain.readUIntBE(0, 6), order: plain.readUInt32BE(6) };
    },
  };
}
