import { mergeConfig } from 'vite';
import devConfig from '../../vite.config.ts';

// A production build of the browser entry, and of the entry whose files are on the test's disk.
export default mergeConfig(devConfig, {
  root: '.',
  build: {
    outDir: 'build/e2e',
    rolldownOptions: { input: ['dev/index.html', 'test/app/index.html'] },
  },
});
