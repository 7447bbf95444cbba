/** Works that share one license text. */
export interface Credit {
  names: string[];
  /** Its SPDX name, such as `MIT`. */
  license: string;
  text: string;
}

export interface Credits {
  assets: Credit[];
  libraries: Credit[];
}

/** `npm run licenses` writes the list. It is long, so start-up doesn't load it. */
export async function loadCredits(): Promise<Credits> {
  return (await import('./licenses.json')).default;
}
