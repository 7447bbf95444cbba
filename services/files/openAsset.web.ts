import type { OpenAsset } from './pickedFile';

export const openAsset: OpenAsset = ({ name, uri, file = new Blob() }) => ({
  name,
  byteCount: file.size,
  read: async () => new Uint8Array(await file.arrayBuffer()),
  release: () => URL.revokeObjectURL(uri),
});
