/** The code in a sign-in link, also when a mail service has wrapped the link in one of its own. */
export function codeInLink(link: string): string | null {
  return /oobCode(?:=|%(?:25)*3D)([\w-]+)/i.exec(link)?.[1] ?? null;
}

/** Reads a pasted link, or its code alone. */
export function codeInText(text: string): string | null {
  return codeInLink(text) ?? /^[\w-]{16,}$/.exec(text.trim())?.[0] ?? null;
}
