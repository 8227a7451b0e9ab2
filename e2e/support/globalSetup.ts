import { execSync } from 'node:child_process';
import { createTemplateDatabase } from '../../apps/server/test/support/testDatabase';

export default function setUpTestRun() {
  execSync('npm run build:dev', { cwd: new URL('../../apps/mobile', import.meta.url) });
  return createTemplateDatabase();
}
