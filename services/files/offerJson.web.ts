import { download } from './download';
import type * as phone from './offerJson.native';

const DOWNLOAD_START_MS = 60_000;

export const offerJson: typeof phone.offerJson = async (fileName, text) => {
  const url = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  download(url, fileName);
  setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_START_MS);
};
