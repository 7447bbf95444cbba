import { adminSettings, TEST_SUITE } from '../emulators/settings';

/** No trigger fires here by itself. Import this before the functions, so that they use it. */
export const QUIET_PROJECT = 'demo-tapoff-faults';

Object.assign(process.env, adminSettings({ ...TEST_SUITE, projectId: QUIET_PROJECT }));
