/** Has a browser save a file among its downloads. */
export function download(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}
