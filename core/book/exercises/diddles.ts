import type { Chapter } from '../types';

export const DIDDLES: Chapter = {
  skill: 'Paradiddles',
  entries: [
    {
      id: 'book-paradiddle-builder',
      title: 'Paradiddle Builder',
      trains: 'Building the paradiddle one hand at a time.',
      level: 'Beginner',
      startTempo: 72,
      goalTempo: 168,
      notes: {
        snare: `
          (f) R-rr .r-- R-rr .r-- | .l-- L-ll .l-- L-ll
          Rlrr L Rlrr L | Rlrr Lrll Rlrr Lrll
          Rlrl rrLr lrll Rlrr | Lrlr llRl rlrr Lrll
          Rlrr llRl rrll Rlrr | Lrll Rlrr Lrll Rx`,
        tenors: `
          (f) R-rr:311 .r-- R-rr:311 .r-- | .l--:2 L-ll:422 .l-- L-ll:422
          Rlrr:3211 L:4 Rlrr:3211 L:4 | Rlrr:3211 Lrll:4122 Rlrr:3211 Lrll:4122
          Rlrl:3212 rrLr:1141 lrll:2122 Rlrr:3211 | Lrlr:4121 llRl:2232 rlrr:1211 Lrll:4122
          Rlrr:3211 llRl:2232 rrll:1122 Rlrr:3211 | Lrll:4122 Rlrr:3211 Lrll:4122 Rx:1`,
        bass: `
          (f) R:u .r--:2 R:u .r--:4 | .r--:1 R:u .r--:3 R:u
          rlrl:1122 R:u rlrl:3344 R:u | rlrl:1 rlrl:2 rlrl:3 rlrl:4
          R:u .R .-rl:5 R:u | R .R .-rl:5 R:u
          R-rl:u11 rlR-:22u rlrl:3344 R:u | rlrl:1122 rlrl:3344 rl:5 R^:u`,
      },
    },
  ],
};
