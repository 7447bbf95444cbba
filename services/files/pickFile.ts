import { getDocumentAsync } from 'expo-document-picker';
import { openAsset } from './openAsset';
import type { PickedFile } from './pickedFile';

/** Null when the user cancels. Every file is offered: phones know no type for .musicxml or .mxl. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  return assets?.[0] ? openAsset(assets[0]) : null;
}
