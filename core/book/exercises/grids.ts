import type { Chapter } from '../types';

export const GRIDS: Chapter = {
  skill: 'Grids',
  entries: [
    {
      id: 'book-sixteenth-grid',
      title: 'Sixteenth Grid',
      trains: 'Moving one accent through the beat: fours, twos and ones.',
      level: 'Intermediate',
      startTempo: 72,
      goalTempo: 152,
      notes: {
        snare: `
          (f) Rlrl Rlrl Rlrl Rlrl | rLrl rLrl rLrl rLrl | rlRl rlRl rlRl rlRl | rlrL rlrL rlrL rlrL
          Rlrl Rlrl rLrl rLrl | rlRl rlRl rlrL rlrL
          Rlrl rLrl rlRl rlrL | Rlrl rLrl rlRl rlrL`,
        tenors: `
          (f) Rlrl:1222 Rlrl:1222 Rlrl:1222 Rlrl:1222 | rLrl:2422 rLrl:2422 rLrl:2422 rLrl:2422
          rlRl:2232 rlRl:2232 rlRl:2232 rlRl:2232 | rlrL:2224 rlrL:2224 rlrL:2224 rlrL:2224
          Rlrl:1222 Rlrl:1222 rLrl:2422 rLrl:2422 | rlRl:2232 rlRl:2232 rlrL:2224 rlrL:2224
          Rlrl:1222 rLrl:2422 rlRl:2232 rlrL:2224 | Rlrl:1222 rLrl:2422 rlRl:2232 rlrL:2224`,
        bass: `
          (f) Rlrl:u Rlrl Rlrl Rlrl | rLrl rLrl rLrl rLrl
          rlRl rlRl rlRl rlRl | rlrL rlrL rlrL rlrL
          Rlrl:1 Rlrl rLrl:2 rLrl | rlRl:3 rlRl rlrL:4 rlrL
          Rlrl:1 rLrl:2 rlRl:3 rlrL:4 | R:5 .L-- .R .--L`,
      },
    },
    {
      id: 'book-triplet-grid',
      title: 'Triplet Grid',
      trains: 'Moving one accent through the triplet while the feet stay put.',
      level: 'Intermediate',
      startTempo: 80,
      goalTempo: 176,
      notes: {
        snare: `
          (f) Rlr Lrl Rlr Lrl | rLr lRl rLr lRl | rlR lrL rlR lrL
          Rlr Lrl rLr lRl | rlR lrL Rlr Lrl | rLr lRl rlR lrL
          Rlr lRl rlR Lrl | rLr lrL Rlr lRl | rlR Lrl rLr lrL`,
        tenors: `
          (f) Rlr:321 Lrl:412 Rlr:321 Lrl:412 | rLr:141 lRl:232 rLr:141 lRl:232
          rlR:123 lrL:214 rlR:123 lrL:214 | Rlr:321 Lrl:412 rLr:141 lRl:232
          rlR:123 lrL:214 Rlr:321 Lrl:412 | rLr:141 lRl:232 rlR:123 lrL:214
          Rlr:321 lRl:232 rlR:123 Lrl:412 | rLr:141 lrL:214 Rlr:321 lRl:232
          rlR:123 Lrl:412 rLr:141 lrL:214`,
        bass: `
          (f) Rlr:u Lrl Rlr Lrl | rLr lRl rLr lRl | rlR lrL rlR lrL
          Rlr:1 Lrl rLr:2 lRl | rlR:3 lrL Rlr:2 Lrl | rLr:3 lRl rlR:4 lrL
          R:5 .R. .-R L:u | .L. .-L R:5 .R. | .-R L:u .L. .-L`,
      },
    },
    {
      id: 'book-diddle-grid',
      title: 'Diddle Grid',
      trains: 'Moving a diddle under an accent that stays on the beat.',
      level: 'Advanced',
      startTempo: 66,
      goalTempo: 132,
      notes: {
        snare: `
          (f) R/lrl R/lrl R/lrl R/lrl | Rl/rl Rl/rl Rl/rl Rl/rl
          Rlr/l Rlr/l Rlr/l Rlr/l | Rlrl/ Rlrl/ Rlrl/ Rlrl/
          R/lrl R/lrl Rl/rl Rl/rl | Rlr/l Rlr/l Rlrl/ Rlrl/
          R/lrl Rl/rl Rlr/l Rlrl/ | R/lrl Rl/rl Rlr/l/ Rx`,
        tenors: `
          (f) R/lrl:1222 R/lrl:1222 R/lrl:1222 R/lrl:1222
          Rl/rl:2422 Rl/rl:2422 Rl/rl:2422 Rl/rl:2422
          Rlr/l:2212 Rlr/l:2212 Rlr/l:2212 Rlr/l:2212
          Rlrl/:2224 Rlrl/:2224 Rlrl/:2224 Rlrl/:2224
          R/lrl:1 R/lrl Rl/rl:2 Rl/rl | Rlr/l:3 Rlr/l Rlrl/:2 Rlrl/
          R/lrl:1 Rl/rl:2 Rlr/l:4 Rlrl/:2 | R/lrl:1 Rl/rl:2 Rlr/l/:3412 Rx:1`,
        bass: `
          (f) R:u rl:1 R:u rl:2 | R:u .lrl:2 R:u .lrl:3
          R:u .-rl:3 R:u .-rl:4 | R:u r--l:4 R:u r--l:5
          R/lrl:1 R/lrl Rl/rl:2 Rl/rl | Rlr/l:3 Rlr/l Rlrl/:4 Rlrl/
          R/lrl:1 Rl/rl:2 Rlr/l:3 Rlrl/:4 | R:5 R RL:u R^`,
      },
    },
  ],
};
