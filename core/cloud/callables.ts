import { z } from 'zod';
import { joinCodeSchema, lineNameSchema } from './lines';

const id = z.string().regex(/^[\w-]{1,128}$/);

/** Each callable function's input, by its name. All need a signed-in user. */
export const CALLABLE_INPUTS = {
  createLine: z.object({ name: lineNameSchema }),
  joinLine: z.object({ joinCode: joinCodeSchema }),
  leaveLine: z.object({ lineId: id }),
  removeLineMember: z.object({ lineId: id, memberId: id }),
};

export type CallableName = keyof typeof CALLABLE_INPUTS;

export type CallableInput<Name extends CallableName> = z.infer<(typeof CALLABLE_INPUTS)[Name]>;

export interface CallableOutputs {
  createLine: { lineId: string };
  joinLine: { lineId: string };
  leaveLine: void;
  removeLineMember: void;
}
