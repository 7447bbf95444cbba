import type { Disk } from './diskType';

/** `inTurn` for an app that runs only once on its device. */
export function takeTurns(): Disk['inTurn'] {
  const lastJobs = new Map<string, Promise<unknown>>();
  return (name, job) => {
    const result = Promise.resolve(lastJobs.get(name)).then(job, job);
    lastJobs.set(name, result);
    return result;
  };
}
