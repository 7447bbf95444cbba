/** Neighbours in a list, by index and inclusive. */
export interface Run {
  first: number;
  last: number;
}

/** The runs of indexes in `within` that `belongs` accepts, cut before each that `startsAnew` does. */
export function runsOf(
  within: Run,
  belongs: (index: number) => boolean,
  startsAnew: (index: number) => boolean,
): Run[] {
  const runs: Run[] = [];
  let open: Run | null = null;
  for (let index = within.first; index <= within.last; index++) {
    if (!belongs(index)) open = null;
    else if (open && !startsAnew(index)) open.last = index;
    else runs.push((open = { first: index, last: index }));
  }
  return runs;
}

export function wholeRun(items: readonly unknown[]): Run {
  return { first: 0, last: items.length - 1 };
}
