import type { Chapter } from '../types';

export const TIMING: Chapter = {
  skill: 'Timing',
  entries: [
    {
      id: 'book-sixteenth-timing',
      title: 'Sixteenth Timing',
      trains: 'Every three-note sixteenth figure, against a check.',
      level: 'Beginner',
      startTempo: 76,
      goalTempo: 152,
      notes: {
        snare: `
          (f) rlrl rlrl rlr- rlr- | rlrl rlrl rl-l rl-l
          rlrl rlrl r-rl r-rl | rlrl rlrl .lrl .lrl
          rlr- rl-l r-rl .lrl | r--l .lr- .-rl R`,
        tenors: `
          (f) rlrl:2 rlrl rlr-:1 rlr- | rlrl:2 rlrl rl-l:122 rl-l:344
          rlrl:2 rlrl r-rl:312 r-rl:312 | rlrl:2 rlrl .lrl:4 .lrl
          rlr-:1 rl-l:2 r-rl:3 .lrl:4 | r--l:12 .lr-:43 .-rl:12 R:3`,
        bass: `
          (f) rlrl:u rlrl rlr-:1 rlr-:2 | rlrl:u rlrl rl-l:2 rl-l:3
          rlrl:u rlrl r-rl:3 r-rl:4 | rlrl:u rlrl .lrl:4 .lrl:5
          rlr-:1 rl-l:2 r-rl:3 .lrl:4 | r--l:5 .lr-:3 .-rl:1 R:u`,
      },
    },
    {
      id: 'book-triplet-timing',
      title: 'Triplet Timing',
      trains: 'Each partial of the triplet, with the rests at full length.',
      level: 'Beginner',
      startTempo: 80,
      goalTempo: 168,
      notes: {
        snare: `
          (f) rlr lrl r-r l-l | rlr lrl rl. lr. | rlr lrl .lr .rl
          rlr lrl .-r .-l | rlr lrl .l. .r. | r-r lr. .lr L`,
        tenors: `
          (f) rlr:2 lrl r-r:1 l-l:4 | rlr:2 lrl rl.:12 lr.:43 | rlr:2 lrl .lr:1 .rl:34
          rlr:2 lrl .-r:3 .-l:4 | rlr:2 lrl .l.:5 .r. | r-r:1 lr.:2 .lr:21 L:4`,
        bass: `
          (f) rlr:u lrl r-r:1 r-r:2 | rlr:u lrl rl.:2 rl.:3 | rlr:u lrl .lr:3 .lr:4
          rlr:u lrl .-r:4 .-r:5 | rlr:u lrl .l.:1 .l.:2 | r-r:3 rl.:4 .lr:5 R:u`,
      },
    },
    {
      id: 'book-seven-eight',
      title: 'Seven Eight',
      trains: 'Feeling 7/8 as 2+2+3, with a steady eighth.',
      level: 'Intermediate',
      startTempo: 92,
      goalTempo: 168,
      timeSig: { num: 7, den: 8 },
      notes: {
        snare: `
          (f) Rr Rr Rrr | Ll Ll Lll | Rl Rl Rlr | Lr Lr Lrl
          Rlrr Lrll Rlrrll | Rlrr Lrll Rlrlrl | Rlrl Rlrl R-l-rl | Rxl Rxl RLRx`,
        tenors: `
          (f) Rr:31 Rr:31 Rrr:311 | Ll:42 Ll:42 Lll:422
          Rl:32 Rl:12 Rlr:321 | Lr:41 Lr:21 Lrl:412
          Rlrr:3211 Lrll:4122 Rlrrll:321122 | Rlrr:3211 Lrll:4122 Rlrlrl:112244
          Rlrl:1 Rlrl:2 R-l-rl:3412 | Rxl:12 Rxl:12 RLRx:341`,
        bass: `
          (f) R:u R R | L L L | rl:1 rl:2 rlr:3 | rl:3 rl:4 rlr:5
          rlrl:1 rlrl:2 rlrlrl:334455 | rlrl:4 rlrl:3 rlrlrl:221122 | R:u R R-l-rl:u344 | R:u R RLR^`,
      },
    },
    {
      id: 'book-gear-shift',
      title: 'Gear Shift',
      trains: 'Changing between eighths, triplets, sixteenths, fives and sixes.',
      level: 'Advanced',
      startTempo: 66,
      goalTempo: 126,
      notes: {
        snare: `
          (mf) Rl Rl Rlr Lrl | Rlr Lrl Rlrl Rlrl | Rlrl Rlrl Rlrlr Lrlrl
          Rlrlr Lrlrl Rlrlrl Rlrlrl | Rlrlrl Rlrl Rlr Lrl | Rl Rlrl Rlrlrl R`,
        tenors: `
          (mf) Rl:2 Rl Rlr:1 Lrl | Rlr:2 Lrl Rlrl:1 Rlrl | Rlrl:2 Rlrl Rlrlr:1 Lrlrl
          Rlrlr:2 Lrlrl Rlrlrl:1 Rlrlrl | Rlrlrl:3 Rlrl:1 Rlr:2 Lrl:4
          Rl:12 Rlrl:1122 Rlrlrl:112244 R:3`,
        bass: `
          (mf) R:u R rlr:1 rlr:2 | R:u R rlrl:2 rlrl:3 | R:u R rlrlr:3 rlrlr:4
          R:u R rlrlrl:1 rlrlrl:2 | rlrlrl:1 rlrl:2 rlr:3 rlr:4 | rl:5 rlrl:4433 rlrlrl:221122 R:u`,
      },
    },
  ],
};
