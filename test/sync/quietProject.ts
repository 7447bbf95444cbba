import { adminSettings, TEST_SUITE } from '../emulators/settings';

// No trigger fires in this project by itself. Import this before the functions, so that they use it.
Object.assign(process.env, adminSettings({ ...TEST_SUITE, projectId: 'demo-tapoff-faults' }));
