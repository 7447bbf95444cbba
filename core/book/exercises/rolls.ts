import type { Chapter } from '../types';

export const ROLLS: Chapter = {
  skill: 'Rolls',
  entries: [
    {
      id: 'book-open-rolls',
      title: 'Open Rolls',
      trains: 'Going from check to roll with no change in hand speed.',
      level: 'Beginner',
      startTempo: 66,
      goalTempo: 138,
      notes: {
        snare: `
          (mf) rlrl rlrl r/l/rl r/l/rl | rlrl rlrl rlr/l/ rlr/l/
          rlrl r/l/r/l/ rlrl r/l/r/l/ | rlrl rlrl r/l/r/l/ r/l/r/l/
          r/l/r/l/ r/l/r/l/ r/l/r/l/ r/l/r/l/ | R-r/l/ R-r/l/ RL R`,
        tenors: `
          (mf) rlrl:2 rlrl r/l/rl:1122 r/l/rl:1122 | rlrl:2 rlrl rlr/l/:2211 rlr/l/:2211
          rlrl:2 r/l/r/l/:1 rlrl:2 r/l/r/l/:4 | rlrl:2 rlrl r/l/r/l/:1 r/l/r/l/:3
          r/l/r/l/:1 r/l/r/l/:2 r/l/r/l/:4 r/l/r/l/:2 | R-r/l/:312 R-r/l/:312 RL:34 R:3`,
        bass: `
          (mf) rl:u rl rlrl:1 rlrl:2 | rl:u rl rlrl:3 rlrl:4
          rl:u r/l/r/l/:1 rl:u r/l/r/l/:2 | rl:u rl r/l/r/l/:3 r/l/r/l/:4
          rlrl:1122 rlrl:3344 rlrl:5544 rlrl:3322 | R-rl:u11 R-rl:u33 RL:u R`,
      },
    },
    {
      id: 'book-buzz-rolls',
      title: 'Buzz Rolls',
      trains: 'A smooth closed roll, soft and loud.',
      level: 'Beginner',
      startTempo: 84,
      goalTempo: 152,
      notes: {
        snare: `
          (mf) rlrl rlrl rzlzrzlz rzlzrzlz | rlrl rzlzrzlz rlrl rzlzrzlz
          rlr lrl rzlzrz lzrzlz | rlr lzrzlz rlr lzrzlz
          (p<) rzlzrzlz rzlzrzlz rzlzrzlz rzlzrzlz | (f>) rzlzrzlz rzlzrzlz rzlzrzlz (p) r`,
        tenors: `
          (mf) rlrl:1 rlrl rzlzrzlz:2 rzlzrzlz | rlrl:1 rzlzrzlz:3 rlrl:2 rzlzrzlz:4
          rlr:1 lrl rzlzrz:2 lzrzlz | rlr:1 lzrzlz:2 rlr:1 lzrzlz:2
          (p<) rzlzrzlz:1 rzlzrzlz rzlzrzlz:2 rzlzrzlz
          (f>) rzlzrzlz:4 rzlzrzlz rzlzrzlz:2 (p) r:1`,
        bass: `
          (mf) rl:u rl rlrl:1 rlrl:2 | rl:u rlrl:3 rl:u rlrl:4
          r:u r rlr:1 rlr:2 | r:u rlr:3 r:u rlr:4
          (p<) rlrl:1 rlrl:2 rlrl:3 rlrl:4 | (f>) rlrl:5 rlrl:4 rlrl:3 (p) r:u`,
      },
    },
    {
      id: 'book-triplet-diddle',
      title: 'Triplet Diddle',
      trains: 'Open diddles on each partial of the triplet, then in pairs.',
      level: 'Intermediate',
      startTempo: 90,
      goalTempo: 176,
      notes: {
        snare: `
          (mf) rlr lrl r/lr l/rl | rlr lrl rl/r lr/l | rlr lrl rlr/ lrl/
          rlr lrl r/l/r l/r/l | rlr lrl rl/r/ lr/l/ | rlr lrl r/l/r/ l/r/l/
          Rl/r/ Lr/l/ Rl/r/ Lr/l/ | r/l/r/ l/r/l/ r/l/r/ L`,
        tenors: `
          (mf) rlr:2 lrl r/lr:122 l/rl:422 | rlr:2 lrl rl/r:242 lr/l:212
          rlr:2 lrl rlr/:221 lrl/:224 | rlr:2 lrl r/l/r:1 l/r/l:2
          rlr:2 lrl rl/r/:1 lr/l/:2 | rlr:2 lrl r/l/r/:121 l/r/l/:212
          Rl/r/:321 Lr/l/:412 Rl/r/:321 Lr/l/:412 | r/l/r/:1 l/r/l/:2 r/l/r/:121 L:4`,
        bass: `
          (mf) rlr:u lrl r/lr:1 l/rl:2 | rlr:u lrl rl/r:2 lr/l:3 | rlr:u lrl rlr/:3 lrl/:4
          rlr:u lrl rlrlr-:1 rlrlr-:2 | rlr:u lrl r-rlrl:3 r-rlrl:4
          rlr:u lrl rlrlrl:112233 rlrlrl:334455 | R:u L R L | rlr:1 rlr:3 rlr:5 R:u`,
      },
    },
  ],
};
