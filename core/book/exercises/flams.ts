import type { Chapter } from '../types';

export const FLAMS: Chapter = {
  skill: 'Flams',
  entries: [
    {
      id: 'book-flam-builder',
      title: 'Flam Builder',
      trains: 'Each hand’s part of the flam accent, then flam taps and Swiss triplets.',
      level: 'Intermediate',
      startTempo: 66,
      goalTempo: 144,
      timeSig: { num: 12, den: 8 },
      notes: {
        snare: `
          (f) R.r rr. R.r rr. | ll. L.l ll. L.l
          Rlr Lrl Rlr Lrl | fRlr Lrl fRlr Lrl | Rlr fLrl Rlr fLrl | fRlr fLrl fRlr fLrl
          fRrfL lfRr fLlfR rfLl | fRrl fRrl fRrl fR`,
        tenors: `
          (f) R.r:31 rr. R.r:31 rr. | ll.:2 L.l:42 ll. L.l:42
          Rlr:321 Lrl:412 Rlr:321 Lrl:412 | fRlr:1 Lrl:2 fRlr:1 Lrl:2
          Rlr:1 fLrl:2 Rlr:1 fLrl:2 | fRlr:1 fLrl:2 fRlr:3 fLrl:2
          fRrfL:112 lfRr:211 fLlfR:221 rfLl:122 | fRrl:2 fRrl:1 fRrl:3 fR`,
        bass: `
          (f) R:u rl.:1 R:u rl.:2 | rl.:3 R:u rl.:4 R:u
          Rlr Lrl Rlr Lrl | Rlr:1 Rlr:2 Rlr:3 Rlr:4 | Rlr:5 Rlr:4 Rlr:3 Rlr:2 | R:u L R L
          rlr:112 lrl:233 rlr:445 lrl:544 | Rrl:u11 Rrl:u22 Rrl:u33 R^:u`,
      },
    },
  ],
};
