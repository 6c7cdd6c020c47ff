import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';

const root = path.join(import.meta.dirname, 'page');
const input = ['index.html', 'phone.html'].map((page) => path.join(root, page));

const plainExtensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [...plainExtensions.map((end) => `.web${end}`), ...plainExtensions, '.json'];

/** Without this, Reanimated cannot see what an animation depends on, and it stands still. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\/mobile\/src\/.*\.tsx?$/,
      code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

/** Runs the app's own source in a browser, through react-native-web. */
export function pageConfig(...plugins: Plugin[]): InlineConfig {
  return {
    configFile: false,
    root,
    mode: 'development',
    logLevel: 'warn',
    clearScreen: false,
    plugins: [worklets, react(), ...plugins],
    define: { __DEV__: 'true', global: 'globalThis' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { input },
    },
  };
}
