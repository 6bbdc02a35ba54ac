import {fileURLToPath} from 'node:url';
import {build} from 'vite';

export default async function buildPreview() {
  await build({
    root: fileURLToPath(new URL('../..', import.meta.url)),
    logLevel: 'warn',
  });
}
