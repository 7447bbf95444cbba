import { writeFileSync } from 'node:fs';
import { exportRelease } from './bundles';
import { collectCredits } from './licenses';

exportRelease();
writeFileSync('app/features/about/licenses.json', `${JSON.stringify(collectCredits(), null, 2)}\n`);
