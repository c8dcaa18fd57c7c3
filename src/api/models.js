import { api } from './client';

/** By pack id, each of its files by role, as `{ sha256, bytes, partHashes }`. */
export const fetchPacks = async () => (await api.get('/models')).packs;

export const modelFilePath = ({ sha256 }) => `/models/files/${sha256}`;
