import type { Chapter } from '../types';

export const DIDDLE_RUDIMENTS: Chapter = {
  skill: 'Diddle rudiments',
  entries: [
    {
      id: 'book-single-paradiddle',
      title: 'Single Paradiddle',
      trains: 'An accent, a tap and a low double.',
      level: 'Beginner',
      startTempo: 70,
      goalTempo: 180,
      notes: 'Rlrr Lrll Rlrr Lrll | Rlrr Lrll Rlrr Lrll',
    },
    {
      id: 'book-double-paradiddle',
      title: 'Double Paradiddle',
      trains: 'Four singles and a double, in three.',
      level: 'Beginner',
      startTempo: 50,
      goalTempo: 120,
      timeSig: { num: 6, den: 8 },
      notes: 'Rlrlrr Lrlrll | Rlrlrr Lrlrll',
    },
    {
      id: 'book-triple-paradiddle',
      title: 'Triple Paradiddle',
      trains: 'Six singles and a double that changes the lead.',
      level: 'Intermediate',
      startTempo: 70,
      goalTempo: 180,
      notes: 'Rlrl rlrr Lrlr lrll | Rlrl rlrr Lrlr lrll',
    },
    {
      id: 'book-single-paradiddle-diddle',
      title: 'Single Paradiddle-diddle',
      trains: 'Two singles and two doubles, with one hand leading.',
      level: 'Intermediate',
      startTempo: 50,
      goalTempo: 132,
      timeSig: { num: 6, den: 8 },
      notes: 'Rlrrll Rlrrll | Rlrrll R | Lrllrr Lrllrr | Lrllrr L',
    },
  ],
};
