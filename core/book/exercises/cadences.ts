import type { Chapter } from '../types';

export const CADENCES: Chapter = {
  skill: 'Cadences',
  entries: [
    {
      id: 'book-curb-check',
      title: 'Curb Check',
      trains: 'A street beat: groove, shots and a break for each section.',
      level: 'Intermediate',
      startTempo: 96,
      goalTempo: 126,
      notes: {
        snare: `
          (f) fR-rl Rx-rl rlRl Rx-r/l/ | R-rl Rx-rl rLrl Rxl
          fR-rl Rx-rl rlRl Rx-r/l/ | RlrL rlRl r/l/r/l/ Rx
          (mp) rk rk rk rkrk | rk rk rk .-rl
          (p<) rlrl rlrl r/l/r/l/ r/l/r/l/ | (ff) RlrL rlRl RxLx Rx^`,
        tenors: `
          (f) R-rl:312 .R:3 rlRl:1234 .-rl:12 | R-rl:312 .R:3 rLrl:1412 RL:34
          R-rl:312 .R:3 rlRl:1234 .-rl:12 | RlrL:3214 rlRl:1232 rlrl:1122 B:[34]
          Rlrl:5511 Rlrl:2244 RlrL:3214 rlR-:123 | B:[34] . . .
          (p<) rlrl:1 rlrl:2 rlrl:1212 rlrl:3434 | (ff) RlrL:3214 rlRl:1232 BB:[12] B^:[34]`,
        bass: `
          (f) R:u .--r:3 r-r-:45 .-rl:1 | R:u .--r:3 r-r-:45 rlrl:1122
          R:u .--r:3 r-r-:45 .-rl:1 | R--L:u .R rlrl:2233 R:u
          R . R . | rlrl:1 rlrl:2 rlrl:3344 rl:5
          (p<) rl:u rl rl rl | (ff) R--L .R RL R^`,
      },
    },
    {
      id: 'book-tunnel-walk',
      title: 'Tunnel Walk',
      trains: 'A 12/8 cadence with flam drags, tap rolls and a hemiola.',
      level: 'Advanced',
      startTempo: 100,
      goalTempo: 144,
      timeSig: { num: 12, den: 8 },
      notes: {
        snare: `
          (f) fRlr fLrl fRl/r fLr/l | Rxl/r/ Lr/l/ Rlrrll Rx-l
          fRlr fLrl fRl/r fLr/l | RxlRx lRxl r/l/r/ Lx
          (p) rlr lrl Rlr lrl | rlr lrl (p<) r/l/r/ l/r/l/
          (f) Rlrrll Rlrrll fRrl fRrl | (ff) RlR lRl RxLxRx Lx^`,
        tenors: `
          (f) Rlr:321 Lrl:412 Rl/r:321 Lr/l:412 | Rxl/r/:121 Lr/l/:412 Rlrrll:321324 B-l:[34]2
          Rlr:321 Lrl:412 Rl/r:321 Lr/l:412 | B-B:[12][34] .B-:[12] r/l/r/:121 L:4
          Rlrrll:551122 Rlrrll:341324 R-L:34 . | . . (p<) r/l/r/:1 l/r/l/:2
          (f) Rlrrll:321122 Rlrrll:321324 Rrl:312 Rrl:312 | (ff) RlR:321 lRl:232 BBB:[12] B^:[34]`,
        bass: `
          (f) R:u .rl:12 r-r:34 r:5 | R:u rlrlrl:112233 rlr:4 R:u
          R .rl:12 r-r:34 r:5 | R-R:u .R- rlrlrl:223344 R:u
          (mf) r:5 r r rlrlrl:112233 | rlrlrl:445544 rlrlrl:332211 (p<) rlr:u lrl
          (f) R rlr:123 R:u rlr:345 | (ff) R-R:u .R- RLR L^`,
      },
    },
  ],
};
