const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

/** Each directory of src/ imports only the directories after it. */
const LAYERS = ['screens', 'hooks', 'store', 'services'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  // The generated API types are the vocabulary of every layer.
  except: [`${__dirname}/src/store/api/generated.ts`],
}));

module.exports = defineConfig(
  globalIgnores(['server', '.data', '.output', 'dist', '**/.expo', 'src/store/api/generated.ts']),
  expoConfig,
  typescript.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // The type checker already covers these, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js', '**/*.mjs', 'test/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/consistent-type-imports': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'max-lines': ['error', 300],
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'Intl'],
      'react/jsx-no-literals': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: '.', from: ['./dev', './test', './bench'] }, ...layerZones] },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: '@expo/vector-icons', message: 'Use components/ui/Icon.' },
            { name: 'react-native', importNames: ['Alert', 'Modal'], message: 'Use Dialog.' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Take colours from constants/theme.',
        },
        {
          selector: 'Property[key.name=/^(margin|padding)(Left|Right)$/]',
          message: 'Use Start or End, which mirror in Arabic.',
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser code belongs in dev/.',
        },
      ],
    },
  },
  { files: ['src/constants/theme.ts'], rules: { 'no-restricted-syntax': 'off' } },
);
