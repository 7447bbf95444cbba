import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { SheetRows } from '@/components/ui/SheetRows';
import { Stepper } from '@/components/ui/Stepper';
import {
  addMeasure,
  clearMeasure,
  copyMeasure,
  removeMeasure,
  setTimeSig,
} from '@/core/music/edits/measures';
import { measureAt, partAt } from '@/core/music/edits/slots';
import { MAX_METER_COUNT } from '@/core/music/limits';
import { closingOnEdit, type EditingSheet } from '../hooks/useDraft';

const METER_UNITS = [2, 4, 8, 16];

export function MeasureOptions(props: EditingSheet & { title: string }): ReactElement {
  const { draft, edit } = closingOnEdit(props);
  const { timeSig } = measureAt(draft);
  const [num, setNum] = useState(timeSig.num);
  const [den, setDen] = useState(timeSig.den);
  const units = METER_UNITS.map((value) => ({ value, label: `${num}/${value}` }));
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <SheetRows>
        <Row
          icon="content-copy"
          title="Copy measure"
          subtitle="The copy goes after it, in every part"
          onPress={() => edit(copyMeasure)}
        />
        <Row icon="plus" title="Add a measure before" onPress={() => edit(addMeasure, 'before')} />
        <Row
          icon="eraser"
          title="Clear measure"
          subtitle={`In ${partAt(draft).name} only`}
          onPress={() => edit(clearMeasure)}
        />
        <Row
          icon="trash-can-outline"
          title="Remove measure"
          subtitle="From every part"
          onPress={() => edit(removeMeasure)}
        />
      </SheetRows>
      <Stepper label="Time signature" value={num} min={1} max={MAX_METER_COUNT} onChange={setNum} />
      <Segmented label="Time signature" choices={units} value={den} onChange={setDen} />
      <Button
        kind="secondary"
        label={`Change to ${num}/${den}`}
        disabled={num === timeSig.num && den === timeSig.den}
        onPress={() => edit(setTimeSig, { num, den })}
      />
    </Sheet>
  );
}
