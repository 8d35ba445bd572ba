import {fileURLToPath} from 'node:url';
import {defineConfig, transformWithOxc} from 'vite';

// Libraries publish their browser builds as .web.js files.
const extensions = ['.web.js', '.js', '.mjs', '.json'];

const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: /node_modules/}},
    handler: (code, id) => transformWithOxc(code, id, {lang: 'jsx'}),
  },
};

export default defineConfig(({mode}) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [jsxInJsPlugin],
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {resolve: {extensions}, moduleTypes: {'.js': 'jsx'}},
  },
  build: {rolldownOptions: {moduleTypes: {'.js': 'jsx'}}},
  server: {host: '127.0.0.1'},
  clearScreen: false,
}));
