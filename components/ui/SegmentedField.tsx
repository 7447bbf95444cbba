import type { ReactElement, ReactNode } from 'react';
import { Field } from './Field';
import { Segmented, type SegmentedProps } from './Segmented';

/** One choice of a few, under its label. Any children explain it. */
export function SegmentedField<Value>({
  children,
  ...props
}: SegmentedProps<Value> & { children?: ReactNode }): ReactElement {
  return (
    <Field label={props.label}>
      <Segmented {...props} />
      {children}
    </Field>
  );
}
