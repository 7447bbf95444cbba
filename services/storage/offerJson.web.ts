import type * as phone from './offerJson.native';

const DOWNLOAD_START_MS = 60_000;

export const offerJson: typeof phone.offerJson = async (fileName, text) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
};
