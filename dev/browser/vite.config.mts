import path from 'node:path';

import {transformAsync} from '@babel/core';
import {defineConfig, runnerImport, type Plugin} from 'vite';

const PROJECT = path.resolve(import.meta.dirname, '../..');

// Node can't load TypeScript by itself, and Vite warns of a config that needs it to.
const {
  module: {pdfRenderer},
} = await runnerImport<typeof import('../pdf/vitePlugin')>(
  path.join(PROJECT, 'dev/pdf/vitePlugin.ts'),
);

const SOURCES = ['.mjs', '.js', '.ts', '.tsx'];
const extensions = [...SOURCES.map(source => '.web' + source), ...SOURCES];

/** Gestures and animations need the same Babel plugin here as under Metro. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {include: /\.(m?js|tsx?)$/, exclude: /\/\.vite\//},
      code: /['"]worklet['"]|worklets|reanimated|gesture-handler/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        cwd: PROJECT,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: JSON.stringify(result?.map)};
    },
  },
};

export default defineConfig(({mode}) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: import.meta.dirname,
    define,
    plugins: [worklets, pdfRenderer()],
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
      tsconfigPaths: true,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions},
        plugins: [worklets],
        transform: {define},
      },
    },
    server: {host: '127.0.0.1'},
    build: {
      outDir: path.join(PROJECT, 'build/preview'),
      emptyOutDir: true,
      // One bundle, as on a phone.
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        checks: {bundlerTimings: false, moduleLevelDirective: false},
      },
    },
  };
});
