const urls: string[] = [];

/** Holds a video in memory until `clearFiles`, and gives its URL. */
export function holdFile(blob: Blob): string {
  const url = URL.createObjectURL(blob);
  urls.push(url);
  return url;
}

export function clearFiles(): void {
  for (const url of urls.splice(0)) URL.revokeObjectURL(url);
}

export async function blobAt(url: string): Promise<Blob> {
  return (await fetch(url)).blob();
}
