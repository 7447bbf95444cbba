/** Runs the jobs that share a name one at a time. */
export type InTurn = <Result>(name: string, job: () => Promise<Result>) => Promise<Result>;

export function takeTurns(): InTurn {
  const lastJobs = new Map<string, Promise<unknown>>();
  return (name, job) => {
    const result = Promise.resolve(lastJobs.get(name)).then(job, job);
    lastJobs.set(name, result);
    return result;
  };
}
