/** A week, named by its Monday in UTC: "2027-01-04". Names sort by date. */
export type WeekStart = string;

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const A_MONDAY_MS = Date.UTC(1970, 0, 5);

/** The week that holds a moment, given in milliseconds since 1970. */
export function weekStartOf(timeMs: number): WeekStart {
  const weeks = Math.floor((timeMs - A_MONDAY_MS) / WEEK_MS);
  return new Date(A_MONDAY_MS + weeks * WEEK_MS).toISOString().split('T')[0];
}

/** When the next week begins, in milliseconds since 1970. */
export function weekEndMs(weekStart: WeekStart): number {
  return Date.parse(weekStart) + WEEK_MS;
}

/** Counts up by one each Monday. */
export function weekNumber(weekStart: WeekStart): number {
  return Math.ceil(Date.parse(weekStart) / WEEK_MS);
}
