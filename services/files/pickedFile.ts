import type { DocumentPickerAsset } from 'expo-document-picker';

/** A file that the user chose. Nothing of it is in memory until it is read. */
export interface PickedFile {
  name: string;
  byteCount: number;
  read: () => Promise<Uint8Array>;
  /** Lets go of the picker's copy. The user's own file stays. */
  release: () => void;
}

export type OpenAsset = (asset: DocumentPickerAsset) => PickedFile;
