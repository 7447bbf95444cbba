/** Optional fields are left out, not set to undefined, so an edit and its reverse give equal music. */
export function without<Fields extends object>(fields: Fields, ...keys: (keyof Fields)[]): Fields {
  const copy = { ...fields };
  for (const key of keys) delete copy[key];
  return copy;
}
