import type { Beat } from '../../music/meter';
import { exact } from '../../music/quarters';
import { lastIndexAtOrBefore } from '../../sorted';
import { BEAM_PITCH, THICKNESS } from '../metrics';
import type { Note } from '../notes';
import type { Pen } from '../pen';
import { type Run, runsOf, wholeRun } from '../runs';
import { stemX } from './stems';
import { type Bracket, isBracketEdge } from './tuplets';

const PARTIAL_BEAM_LENGTH = 1.15;

/** What groups a measure's notes. */
export interface Grouping {
  beats: Beat[];
  brackets: Bracket[];
  beamGroups: Run[];
}

function beatOf({ event }: Note, beats: Beat[]): Beat {
  return beats[lastIndexAtOrBefore(beats, event.beat, ({ start }) => start)];
}

/** A beam passes over rests, but starts and ends on notes. */
function withoutOuterRests({ first, last }: Run, notes: Note[]): Run {
  while (first <= last && notes[first].event.rest) first++;
  while (last > first && notes[last].event.rest) last--;
  return { first, last };
}

/** Notes are beamed by beat. A tuplet that crosses a beat is a group of its own. */
export function beamGroupsOf(notes: Note[], beats: Beat[], brackets: Bracket[]): Run[] {
  const owners: (Beat | Bracket)[] = notes.map((note) => beatOf(note, beats));
  for (const bracket of brackets) {
    const { start, length } = beatOf(notes[bracket.first], beats);
    const { beat, duration } = notes[bracket.last].event;
    if (bracket.depth === 0 && exact(beat + duration) > exact(start + length)) {
      owners.fill(bracket, bracket.first, bracket.last + 1);
    }
  }
  return runsOf(
    wholeRun(notes),
    (i) => notes[i].beams > 0,
    (i) => owners[i] !== owners[i - 1],
  )
    .map((run) => withoutOuterRests(run, notes))
    .filter(({ first, last }) => last > first);
}

/** A partial beam points into the group, toward the note that it shares a subdivision with. */
function pointsRight(notes: Note[], index: number, group: Run, grouping: Grouping): boolean {
  if (index === group.first || index === group.last) return index === group.first;
  if (isBracketEdge(grouping.brackets, index)) return true;
  if (isBracketEdge(grouping.brackets, index + 1)) return false;
  const { beat, duration } = notes[index].event;
  return Math.round((beat - beatOf(notes[index], grouping.beats).start) / duration) % 2 === 0;
}

function drawBeam(pen: Pen, fromX: number, toX: number, y: number): void {
  const left = Math.min(fromX, toX) - THICKNESS.stem / 2;
  pen.rectangle('beam', left, y, Math.abs(toX - fromX) + THICKNESS.stem, THICKNESS.beam);
}

function drawPartialBeam(pen: Pen, note: Note, neighbour: Note, y: number): void {
  const distance = stemX(neighbour) - stemX(note);
  const length = Math.min(PARTIAL_BEAM_LENGTH, 0.43 * Math.abs(distance));
  drawBeam(pen, stemX(note), stemX(note) + Math.sign(distance) * length, y);
}

export function drawBeams(pen: Pen, notes: Note[], grouping: Grouping, beamY: number): void {
  const drawLevel = (run: Run, parent: Run, level: number): void => {
    const { first, last } = run;
    const y = beamY + (level - 1) * BEAM_PITCH;
    const ink = pen.faintIf(
      notes.slice(first, last + 1).every(({ faint, event }) => faint || event.rest),
    );
    if (last > first) drawBeam(ink, stemX(notes[first]), stemX(notes[last]), y);
    else {
      const neighbour = notes[first + (pointsRight(notes, first, parent, grouping) ? 1 : -1)];
      drawPartialBeam(ink, notes[first], neighbour, y);
    }
    // Only the first beam joins a tuplet to its neighbours.
    runsOf(
      run,
      (i) => notes[i].beams > level,
      (i) => isBracketEdge(grouping.brackets, i),
    )
      .map((inner) => withoutOuterRests(inner, notes))
      .filter((inner) => inner.last >= inner.first)
      .forEach((inner) => drawLevel(inner, last > first ? run : parent, level + 1));
  };
  for (const group of grouping.beamGroups) drawLevel(group, group, 1);
}
