import { meterLength } from '../../music/meter';
import { exact } from '../../music/quarters';
import { child, childrenNamed, textOf, type XmlElement } from '../file/xml';
import { badMeasure } from '../importError';
import { Cursor } from './cursor';
import { readDirection } from './directions';
import { type Draft, finishDraft, startDraft } from './draft';
import { COMMON_TIME, readMeter } from './meter';
import { FERMATA_NOTICE, isTwoNoteTremolo, readMarks, signsOn } from './notations';
import type { SoundList } from './soundList';
import { readRatio, TupletTracker } from './tuplets';
import type { Timed, WrittenGrace, WrittenMeasure } from './types';
import { namedLength } from './values';

function durationOf(element: XmlElement, { number }: WrittenMeasure): number {
  const duration = Number(textOf(element, 'duration'));
  if (Number.isFinite(duration) && duration >= 0) return duration;
  throw badMeasure(number, "has a note whose length can't be read");
}

/** Reads one part's measures in order, and carries along what lasts from one to the next. */
export class PartReader {
  private meter = COMMON_TIME;
  private waitingGraces: WrittenGrace[] = [];
  private readonly cursor = new Cursor();
  private readonly sounds: SoundList;

  constructor(sounds: SoundList) {
    this.sounds = sounds;
  }

  readMeasure(element: XmlElement, index: number, isLast: boolean): WrittenMeasure {
    const draft = startDraft(element, index, this.meter);
    this.cursor.startMeasure();
    for (const each of element.children) this.readElement(each, draft);
    if (isLast) this.dropGraces(draft.measure);
    return finishDraft(draft);
  }

  private readElement(element: XmlElement, draft: Draft): void {
    const { cursor } = this;
    const { measure } = draft;
    switch (element.name) {
      case 'note':
        return child(element, 'grace')
          ? this.readGrace(element, measure)
          : this.readNote(element, draft);
      case 'backup':
        this.dropGraces(measure);
        return cursor.move(-durationOf(element, measure));
      case 'forward':
        cursor.move(durationOf(element, measure));
        measure.length = Math.max(
          measure.length,
          Math.min(cursor.beat, meterLength(this.meter.timeSig)),
        );
        return;
      case 'attributes':
        return element.children.forEach((setting) => this.readSetting(setting, measure));
      case 'direction':
      case 'sound': {
        const word = readDirection(
          element,
          cursor.beatAt(Number(textOf(element, 'offset'))),
          measure,
        );
        if (word) draft.words.push(word);
        return;
      }
      case 'barline':
        if (child(element, 'fermata')) measure.scoreNotices.push(FERMATA_NOTICE);
    }
  }

  private readSetting(setting: XmlElement, measure: WrittenMeasure): void {
    if (setting.name === 'divisions') {
      this.cursor.divisions = Number(setting.text);
      if (!(this.cursor.divisions > 0))
        throw badMeasure(measure.number, 'gives its notes no length');
    } else if (setting.name === 'time') {
      this.meter = readMeter(setting, measure.number) ?? this.meter;
      if (this.cursor.beat === 0) measure.meter = this.meter;
    } else if (setting.name === 'clef') {
      this.sounds.setClef(textOf(setting, 'sign'));
    } else if (setting.name === 'measure-style') {
      for (const { name, attributes, text } of setting.children) {
        const starts = attributes.type === 'start';
        if (name === 'measure-repeat') measure.repeatsBack ||= starts ? Number(text) || 1 : 0;
        else if (starts)
          measure.notices.push('Slashes play only the notes that the file holds for them.');
      }
    }
  }

  private readGrace(note: XmlElement, measure: WrittenMeasure): void {
    if (child(note, 'chord') || child(note, 'rest')) return;
    const { sticking } = readMarks(note, signsOn(note), this.cursor.beat, measure);
    this.waitingGraces.push({ sound: this.sounds.soundOf(note), sticking });
  }

  private dropGraces(measure: WrittenMeasure): void {
    if (this.waitingGraces.splice(0).length === 0) return;
    measure.notices.push('Grace notes that lead to no note were left out.');
  }

  private readNote(note: XmlElement, draft: Draft): void {
    const { measure } = draft;
    const signs = signsOn(note);
    const voice = textOf(note, 'voice') || '1';
    const time = (child(note, 'chord') && draft.chord) ?? this.readTime(note, signs, voice, draft);
    const { start, end, brackets } = time;
    const marks = readMarks(note, signs, start, measure);
    draft.chord = time;
    measure.length = Math.max(measure.length, end);
    if (child(note, 'rest')) {
      measure.rests.push(time);
      return this.dropGraces(measure);
    }
    if (end === start) throw badMeasure(measure.number, 'has a note with no length');
    const sound = this.sounds.soundOf(note);
    const graces = this.waitingGraces.splice(0);
    measure.notes.push({ start, end, brackets, voice, sound, marks, graces });
    const beam = textOf(note, 'beam');
    if (beam === 'begin') measure.beams.push({ start, end });
    if (beam === 'end' && measure.beams.length > 0)
      measure.beams[measure.beams.length - 1].end = end;
  }

  private readTime(note: XmlElement, signs: XmlElement[], voice: string, draft: Draft): Timed {
    const { cursor } = this;
    const start = cursor.beat;
    const ratio = readRatio(note);
    const value = namedLength(textOf(note, 'type'), childrenNamed(note, 'dot').length);
    const printed = ratio ? exact((value * ratio.normal) / ratio.actual) : value;
    cursor.pass(durationOf(note, draft.measure), printed);
    const end = cursor.beat;

    const tuplets = draft.tupletsByVoice.get(voice) ?? new TupletTracker();
    draft.tupletsByVoice.set(voice, tuplets);
    const tupletSigns = signs.filter(({ name }) => name === 'tuplet');
    const total = signs.some(isTwoNoteTremolo) ? null : ratio;
    return { start, end, brackets: tuplets.bracketsOver({ start, end }, total, tupletSigns) };
  }
}
