import { serveTestSite } from './testSite';

serveTestSite();
