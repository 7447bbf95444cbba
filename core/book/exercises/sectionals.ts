import type { Chapter } from '../types';

export const SECTIONALS: Chapter = {
  skill: 'Splits and arounds',
  entries: [
    {
      id: 'book-bass-ones',
      title: 'Bass Ones',
      trains: 'Placing one note in a run, on the beat or off it.',
      level: 'Beginner',
      startTempo: 90,
      goalTempo: 160,
      notes: {
        snare: `
          (mf) rl rl rl rl | rl rl rl rl
          Rl rl Rl rl | Rl rl RL R`,
        tenors: `
          (mf) r:1 l:2 r:3 l:4 | r:3 l:2 r:1 l:2
          Rl:32 rl:12 Rl:32 rl:12 | Rl:32 rl:12 RL:34 R:3`,
        bass: `
          (f) r:1 r:2 r:3 r:4 | r:5 r:4 r:3 r:2
          rr:12 rr:34 rr:54 rr:32 | rr:12 rr:34 r:5 R:u`,
      },
    },
    {
      id: 'book-bass-twos',
      title: 'Bass Twos',
      trains: 'Handing pairs of notes down the line with no gap.',
      level: 'Beginner',
      startTempo: 80,
      goalTempo: 152,
      notes: {
        snare: `
          (mf) rl rl rl rl | rl rl rl rl
          Rlrl rlrl Rlrl rlrl | Rlrl rlrl RL R`,
        tenors: `
          (mf) rl:1 rl:2 rl:1 rl:3 | rl:1 rl:2 rl:4 rl:2
          Rlrl:1212 rlrl:1212 Rlrl:3434 rlrl:3434 | Rlrl:1212 rlrl:1212 RL:34 R:3`,
        bass: `
          (f) rl:1 rl:2 rl:3 rl:4 | rl:5 rl:4 rl:3 rl:2
          rlrl:1122 rlrl:3344 rlrl:5544 rlrl:3322 | rlrl:1122 rlrl:3344 rl:5 R:u`,
      },
    },
    {
      id: 'book-bass-threes',
      title: 'Bass Threes',
      trains: 'Open, even triplets that start right on the beat or the “and”.',
      level: 'Intermediate',
      startTempo: 72,
      goalTempo: 132,
      notes: {
        snare: `
          (mf) Rlr Lrl Rlr Lrl | Rlr Lrl Rlr Lrl
          Rl rl Rl rl | Rl rl RL R`,
        tenors: `
          (mf) Rlr:321 Lrl:412 Rlr:321 Lrl:412 | Rlr:121 Lrl:212 Rlr:321 Lrl:412
          Rl:32 rl:12 Rl:32 rl:12 | Rl:32 rl:12 RL:34 R:3`,
        bass: `
          (f) rlr:1 rlr:2 rlr:3 rlr:4 | rlr:5 rlr:4 rlr:3 rlr:2
          rlrrlr:111222 rlrrlr:333444 rlrrlr:555444 rlrrlr:333222
          rlrrlr:111222 rlrrlr:333444 rl:5 R:u`,
      },
    },
    {
      id: 'book-tenor-arounds',
      title: 'Tenor Arounds',
      trains: 'Moving and sweeping across the drums with no change in the hands.',
      level: 'Intermediate',
      startTempo: 80,
      goalTempo: 152,
      notes: {
        snare: `
          (mf) rlrl rlrl rlrl rlrl | Rlrl rlrl Rlrl rlrl | Rlrl Rlrl Rlrl Rlrl
          rrll rrll rrll rrll | rrll rrll rrll rrll | rrll rrll RL R`,
        tenors: `
          (f) rlrl:1 rlrl:2 rlrl:4 rlrl:2
          rlrl:1122 rlrl:4422 rlrl:1133 rlrl:1122
          rlrl:1232 rlrl:1412 rlrl:3124 rlrl:5522
          rrll:1122 rrll:3344 rrll:1122 rrll:3344
          rrll:1324 rrll:1324 rrll:3142 rrll:3142
          rrll:1342 rrll:3124 RL:12 R:3`,
        bass: `
          (mf) R:u . R . | R .r:3 R:u .r:4 | R:u R R R
          rl:1 rl:2 rl:3 rl:4 | rl:5 rl:4 rl:3 rl:2 | rlrl:1122 rlrl:3344 RL:u R`,
      },
    },
    {
      id: 'book-bass-fours',
      title: 'Bass Fours',
      trains: 'Four notes a drum, until the run sounds like one player.',
      level: 'Advanced',
      startTempo: 66,
      goalTempo: 120,
      notes: {
        snare: `
          (mf) Rl rl Rl rl | Rl rl Rl rl
          RlRl RlRl RlRl RlRl | RlRl RlRl RL R`,
        tenors: `
          (mf) Rl:32 rl:12 Rl:32 rl:12 | Rl:34 rl:12 Rl:34 rl:12
          RlRl:1232 RlRl:1232 RlRl:1434 RlRl:1434 | RlRl:1232 RlRl:1232 RL:34 R:3`,
        bass: `
          (f) rlrl:1 rlrl:2 rlrl:3 rlrl:4 | rlrl:5 rlrl:4 rlrl:3 rlrl:2
          rlrlrlrl:11112222 rlrlrlrl:33334444 r-l-rlrl:554444 rlrlrlrl:33332222
          rlrlrlrl:11112222 rlrlrlrl:33334444 rl:5 R:u`,
      },
    },
  ],
};
