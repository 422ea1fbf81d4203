import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
const SERVER_PORT = Number(process.env.PORT ?? 4000);

// The `.web` extensions select the libraries' own browser files; the app has none.
// prettier-ignore
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const define = {
  __DEV__: 'true',
  global: 'globalThis',
  'process.env.JEST_WORKER_ID': 'undefined',
};

const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /['"]worklet['"]|react-native-(reanimated|gesture-handler)/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        retainLines: true,
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? source, map: null };
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: `../../node_modules/.vite/${PREVIEW_PORT}`,
  clearScreen: false,
  define,
  plugins: [workletsPlugin],
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    rolldownOptions: {
      shimMissingExports: true,
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions },
      transform: { define },
    },
  },
  // The end-to-end tests load this build, because one bundle starts faster than hundreds of modules.
  build: {
    outDir: `build/${PREVIEW_PORT}`,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: path.join(import.meta.dirname, 'app.html'),
      shimMissingExports: true,
      moduleTypes: { '.js': 'jsx' },
    },
  },
  server: {
    host: '127.0.0.1',
    port: PREVIEW_PORT,
    strictPort: true,
    fs: { allow: ['../..'] },
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${SERVER_PORT}`,
        rewrite: url => url.replace(/^\/api/, ''),
      },
    },
  },
});
