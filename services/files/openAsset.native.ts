import { File } from 'expo-file-system';
import type { OpenAsset } from './pickedFile';

export const openAsset: OpenAsset = ({ name, uri }) => {
  const copy = new File(uri);
  return { name, byteCount: copy.size, read: () => copy.bytes(), release: () => copy.delete() };
};
