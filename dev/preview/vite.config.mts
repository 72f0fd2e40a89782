import { transformAsync } from '@babel/core';
import { readFileSync } from 'node:fs';
import { defineConfig, type Plugin } from 'vite';
import reactNativeWeb from 'vite-plugin-react-native-web';

/** Metro's Babel preset compiles worklets for the phone; this does the same for the preview. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(source, filename) {
    if (
      !/\/libs\/.*\.tsx?$/.test(filename) ||
      !source.includes('react-native-reanimated')
    )
      return null;
    const result = await transformAsync(source, {
      filename,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['typescript', 'jsx'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result!.code!, map: result!.map };
  },
};

const flightFile = process.env.FLIGHT_FILE;

export default defineConfig({
  root: import.meta.dirname,
  plugins: [workletsPlugin, reactNativeWeb()],
  define: {
    'import.meta.env.FLIGHT_CSV': JSON.stringify(
      flightFile ? readFileSync(flightFile, 'utf8') : null,
    ),
  },
  oxc: { jsx: { runtime: 'automatic' } },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
});
