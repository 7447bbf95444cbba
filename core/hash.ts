const FNV_PRIME = 16_777_619;

/** A quick 32-bit hash, to notice a change and not to withstand an attack. */
export function hashText(text: string, seed = 0): number {
  let hash = seed;
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), FNV_PRIME);
  return hash ^ (hash >>> 15);
}
