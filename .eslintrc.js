// A layer may import only the layers listed after it.
const LAYERS = ['screen', 'components', 'hook', 'store', 'posture'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2021: true},
  rules: {
    curly: 'error',
    'react/react-in-jsx-scope': 'off',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {target: './src/posture', from: './src', except: ['./posture']},
          {target: './src/vision', from: './src', except: ['./vision']},
          {
            target: './src/services',
            from: './src',
            except: ['./services', './vision', './assets', './variables'],
          },
          {
            target: ['./App.js', './src/!(services)/**'],
            from: './src/services',
            message: 'Only index.js imports services.',
          },
          {
            target: ['./src', './App.js', './index.js'],
            from: ['./dev', './test'],
            message: 'Shipped code must not import dev/ or test/.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {files: ['dev/**', 'test/**'], env: {browser: true, node: true}},
    {files: ['test/**'], env: {jest: true}},
  ],
};
