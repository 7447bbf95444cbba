import { hasJava } from '@/test/emulators/start';
import { installFromDebian, isRoot } from './debian';

if (!hasJava()) {
  if (isRoot) {
    installFromDebian('default-jre-headless');
  } else {
    console.error('The Firebase emulators need Java 17 or later. Install it, and run this again.');
    process.exitCode = 1;
  }
}
