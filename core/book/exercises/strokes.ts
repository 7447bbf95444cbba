import type { Chapter } from '../types';

export const STROKES: Chapter = {
  skill: 'Strokes',
  entries: [
    {
      id: 'book-eights',
      title: 'Eights',
      trains: 'Relaxed, even legato strokes, one hand at a time.',
      level: 'Beginner',
      startTempo: 100,
      goalTempo: 180,
      notes: {
        snare: `
          (f) rr rr rr rr | ll ll ll ll | rr rr rr rr | rr rr rr rr
          ll ll ll ll | rr rr rr rr | ll ll ll ll | ll ll ll ll`,
        tenors: `
          (f) rr:1 rr rr rr | ll:2 ll ll ll | rr:1 rr rr:3 rr | rr:1 rr:2 rr:1 rr:3
          ll:2 ll ll ll | rr:1 rr rr rr | ll:2 ll ll:4 ll | ll:2 ll:1 ll:2 ll:4`,
        bass: `
          (f) rr:u rr rr rr | ll ll ll ll | rr:1 rr rr:2 rr | rr:3 rr rr:4 rr:5
          ll:u ll ll ll | rr rr rr rr | ll:5 ll ll:4 ll | ll:3 ll ll:2 ll:1`,
      },
    },
    {
      id: 'book-accent-tap',
      title: 'Accent Tap',
      trains: 'Stopping the accent low and keeping the taps loose.',
      level: 'Beginner',
      startTempo: 90,
      goalTempo: 168,
      notes: {
        snare: `
          (f) Rr Rr Rr Rr | Ll Ll Ll Ll | rR rR rR rR | lL lL lL lL
          Rr rR rr Rr | Ll lL ll Ll | RR rr RR rr | LL ll LL ll`,
        tenors: `
          (f) Rr:31 Rr:31 Rr:31 Rr:31 | Ll:42 Ll:42 Ll:42 Ll:42
          rR:12 rR:13 rR:12 rR:13 | lL:21 lL:24 lL:21 lL:24
          Rr:31 rR:12 rr:1 Rr:31 | Ll:42 lL:21 ll:2 Ll:42
          RR:3 rr:1 RR:5 rr:1 | LL:4 ll:2 LL:5 ll:2`,
        bass: `
          (f) R:u R R R | L L L L | .R:1 .R:2 .R:3 .R:4 | .L:5 .L:4 .L:3 .L:2
          Rr:1 rR:12 rr Rr:3 | Ll:3 lL:34 ll Ll:5 | RR:u rr:1 RR:u rr:2 | LL:u ll:3 LL:u ll:4`,
      },
    },
    {
      id: 'book-double-beat',
      title: 'Double Beat',
      trains: 'Two full strokes from one motion, the second as strong as the first.',
      level: 'Beginner',
      startTempo: 80,
      goalTempo: 152,
      notes: {
        snare: `
          (f) rr-r r-rr .rr- rr-r | ll-l l-ll .ll- ll-l
          rr-r r-rr ll-l l-ll | rr-r ll-l rrll rrll`,
        tenors: `
          (f) rr-r:113 r-rr:311 .rr-:2 rr-r:113 | ll-l:224 l-ll:422 .ll-:1 ll-l:224
          rr-r:113 r-rr:311 ll-l:224 l-ll:422 | rr-r:1 ll-l:2 rrll:1122 rrll:3344`,
        bass: `
          (f) rl-r:112 l-rl:233 .rl-:4 rl-r:5 | rl-r:554 l-rl:433 .rl-:2 rl-r:1
          rr-r:u r-rr ll-l l-ll | rl-r:1 rl-r:2 rlrl:3344 rlrl:5`,
      },
    },
    {
      id: 'book-hills',
      title: 'Hills',
      trains: 'Crescendos that don’t rush and diminuendos that don’t drag.',
      level: 'Beginner',
      startTempo: 84,
      goalTempo: 160,
      notes: {
        snare: `
          (p<) rr rr rr rr | (f>) ll ll ll ll
          (p<) rlrl rlrl rlrl rlrl | (f>) rlrl rlrl rlrl rlrl
          (p<) rr rlrl rr rlrl | (f) Rlrl Rlrl RL Rx`,
        tenors: `
          (p<) rr:1 rr rr:3 rr | (f>) ll:4 ll ll:2 ll
          (p<) rlrl:1 rlrl rlrl:2 rlrl | (f>) rlrl:4 rlrl rlrl:2 rlrl
          (p<) rr:1 rlrl:1212 rr:3 rlrl:1212 | (f) Rlrl:3212 Rlrl:3212 RL:34 Rx:1`,
        bass: `
          (p<) rr:u rr rr rr | (f>) ll ll ll ll
          (p<) rlrl:1 rlrl:2 rlrl:3 rlrl:4 | (f>) rlrl:5 rlrl:4 rlrl:3 rlrl:2
          (p<) rl:1 rlrl:2 rl:3 rlrl:4 | (f) R:u R RL R^`,
      },
    },
    {
      id: 'book-triple-beat',
      title: 'Triple Beat',
      trains: 'Three even strokes on a hand, with the fingers carrying the last two.',
      level: 'Intermediate',
      startTempo: 76,
      goalTempo: 140,
      notes: {
        snare: `
          (f) rrr- rrr- rrr- rrr- | lll- lll- lll- lll-
          r-rr r-rr r-rr r | l-ll l-ll l-ll l
          rrr- lll- rrr- lll- | rrrl llrr rlll RL`,
        tenors: `
          (f) rrr-:1 rrr-:3 rrr-:1 rrr-:2 | lll-:2 lll-:4 lll-:2 lll-:1
          r-rr:311 r-rr:122 r-rr:211 r:3 | l-ll:422 l-ll:211 l-ll:122 l:4
          rrr-:113 lll-:224 rrr-:213 lll-:124 | rrrl:1112 llrr:2233 rlll:3444 RL:12`,
        bass: `
          (f) rlr-:1 rlr-:2 rlr-:3 rlr-:4 | rlr-:5 rlr-:4 rlr-:3 rlr-:2
          r-rl:122 r-rl:233 r-rl:344 r | r-rl:544 r-rl:433 r-rl:322 r
          rrr-:u lll- rrr- lll- | R--L .R .L-- RL`,
      },
    },
  ],
};
