import { type EngravedLine, engraveLine, type Page } from '../engraving';
import { lastIndexAtOrBefore } from '../sorted';
import { clamp } from '../statistics';
import { passesDone, passStart } from '../timeline/timeline';
import type { Timeline } from '../timeline/types';
import { type Keyframes, keyframes, type Stop } from './keyframes';
import { tallestRun } from './loopPage';

export interface RolledLine {
  key: number;
  pass: number;
  /** The loop starts over with this line. */
  repeats: boolean;
  y: number;
  line: EngravedLine;
}

/** What is in view while one line is played. Lengths are in staff spaces from the roll's top left. */
export interface RollView {
  lines: RolledLine[];
  playheadX: Keyframes;
  /** The middle of the staff that is being played. */
  playheadY: Keyframes;
  scrollY: Keyframes;
}

/** In staff spaces. From `above` the middle of the staff, it reaches down to the sticking. */
export const PLAYHEAD = { above: 6, height: 10.5, width: 0.6 };

/** How long a view of just two lines takes to bring the next one in. */
const TURN_SECONDS = 0.25;
/** A view's motion runs on this many lines, so that a late redraw stalls nothing. */
const SPARE_LINES = 1;

/**
 * Where the score stands at each moment of a rep. The loop's lines follow each other pass after
 * pass, so its start comes up under its end. A `place` counts lines from the first one played.
 */
export class ScoreRoll {
  private readonly lastPlace: number;
  /** A loop that fits in the view stands still. */
  private readonly isStill: boolean;
  /** How long the page may take over each line. With room for three, it glides all the time. */
  private readonly turnSeconds: number;
  private engraved = new Map<number, EngravedLine>();

  constructor(
    private readonly timeline: Timeline,
    private readonly page: Page,
    private readonly viewHeight: number,
    passes: number | null,
    { reducesMotion = false } = {},
  ) {
    this.lastPlace = (passes ?? Infinity) * page.lines.length - 1;
    this.isStill = page.height <= viewHeight;
    const smoothSeconds = tallestRun(page, 3) <= viewHeight ? Infinity : TURN_SECONDS;
    this.turnSeconds = reducesMotion ? 0 : smoothSeconds;
  }

  placeAt(repSeconds: number): number {
    const { timeline, page } = this;
    const pass = passesDone(timeline, repSeconds);
    const index = lastIndexAtOrBefore(page.lines, repSeconds - passStart(timeline, pass), (line) =>
      timeline.secondsAt(line.firstIndex, 0),
    );
    return clamp(pass * page.lines.length + index, 0, this.lastPlace);
  }

  viewAt(place: number): RollView {
    const moving = this.placesBetween(place, place + SPARE_LINES);
    const shown = this.shownAt(place);
    this.engraved = new Map(shown.map((at) => [this.indexAt(at), this.lineAt(at)]));
    return {
      lines: shown.map((at) => ({
        key: this.isStill ? this.indexAt(at) : at,
        pass: this.passAt(at),
        repeats: !this.isStill && at > 0 && this.indexAt(at) === 0,
        y: this.yAt(at),
        line: this.lineAt(at),
      })),
      playheadX: keyframes(moving.flatMap((at) => this.playheadStops(at))),
      playheadY: keyframes(moving.flatMap((at) => this.staffStops(at))),
      scrollY: keyframes(moving.flatMap((at) => this.scrollStops(at))),
    };
  }

  private shownAt(place: number): number[] {
    const top = place - this.indexAt(place);
    if (this.isStill) return this.placesBetween(top, top + this.page.lines.length - 1);
    let last = place;
    while (this.yAt(last + 1) < this.yAt(place + SPARE_LINES) + this.viewHeight) last++;
    return this.placesBetween(Math.max(0, place - 1), last);
  }

  private playheadStops(place: number): Stop[] {
    const { part, secondsAt, measures, setup } = this.timeline;
    const origin = passStart(this.timeline, this.passAt(place));
    const engraved = this.lineAt(place).measures;
    const last = engraved[engraved.length - 1];
    const notes = engraved.flatMap(({ index, eventXs }) =>
      part.measures[index].events.map(({ beat }, i): Stop => [
        origin + secondsAt(index, beat),
        eventXs[i],
      ]),
    );
    const nextSeconds = this.startSeconds(place + 1);
    const endSeconds = origin + measures[last.index + 1 - setup.loop.start].endSeconds;
    return [...notes, [Math.min(endSeconds, nextSeconds), last.right], [nextSeconds, last.right]];
  }

  private staffStops(place: number): Stop[] {
    const { staffTop, staffBottom } = this.lineAt(place);
    const y = this.yAt(place) + (staffTop + staffBottom) / 2;
    return [place, place + 1].map((at) => [this.startSeconds(at), y]);
  }

  private scrollStops(place: number): Stop[] {
    const from = this.startSeconds(place);
    const until = Math.min(this.startSeconds(place + 1), from + this.turnSeconds);
    const topAt = (at: number): number => (this.isStill ? 0 : this.yAt(Math.max(0, at)));
    return [
      [from, topAt(place - 1)],
      [until, topAt(place)],
    ];
  }

  private placesBetween(first: number, last: number): number[] {
    return Array.from({ length: Math.min(last, this.lastPlace) - first + 1 }, (_, i) => first + i);
  }

  private indexAt(place: number): number {
    return place % this.page.lines.length;
  }

  private passAt(place: number): number {
    return Math.floor(place / this.page.lines.length);
  }

  private yAt(place: number): number {
    const passesAbove = this.isStill ? 0 : this.passAt(place);
    return passesAbove * this.page.height + this.page.lines[this.indexAt(place)].y;
  }

  private startSeconds(place: number): number {
    const { firstIndex } = this.page.lines[this.indexAt(place)];
    return passStart(this.timeline, this.passAt(place)) + this.timeline.secondsAt(firstIndex, 0);
  }

  private lineAt(place: number): EngravedLine {
    const index = this.indexAt(place);
    return this.engraved.get(index) ?? engraveLine(this.page, index);
  }
}
