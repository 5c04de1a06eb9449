import stylistic from '@stylistic/eslint-plugin';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

/** For each directory in src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  storage: ['domain'],
  lib: ['domain'],
  theme: ['domain'],
  i18n: ['domain', 'lib'],
  device: ['storage', 'domain', 'i18n', 'theme', 'lib', 'components/ui'],
  store: ['storage', 'domain', 'lib'],
  'components/ui': ['theme', 'i18n', 'lib'],
  'components/weight': ['components/ui', 'domain', 'theme', 'i18n', 'lib'],
  'features/plates': ['store', 'domain', 'components', 'theme', 'i18n', 'lib'],
  features: ['store', 'storage', 'domain', 'components', 'theme', 'i18n', 'lib']
};

const importZones = Object.entries(ALLOWED_IMPORTS).map(
  ([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map(name => `./${name}`)
  })
);

// Node and Chromium implement these, so no test would detect their use.
const propertiesMissingOnHermes = [
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
  { property: 'formatToParts' }
].map(restriction => ({ ...restriction, message: 'Hermes lacks this API.' }));

const slowFormattingMethods = [
  'toLocaleString',
  'toLocaleDateString',
  'toLocaleTimeString'
].map(property => ({
  property,
  message: 'It constructs an Intl formatter on each call. Use useLocale().'
}));

const blockStatements = ['if', 'for', 'while', 'switch', 'try', 'function'];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage']),
  expoConfig,
  {
    plugins: { '@stylistic': stylistic },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@stylistic/padding-line-between-statements': [
        'error',
        {
          blankLine: 'always',
          prev: '*',
          next: ['return', ...blockStatements]
        },
        { blankLine: 'always', prev: blockStatements, next: '*' }
      ],
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...importZones,
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './test', './bench']
            }
          ]
        }
      ]
    }
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' }
      ],
      '@typescript-eslint/no-explicit-any': 'error'
    }
  },
  {
    files: ['{src,dev,bench,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true }
      ],
      'import/no-default-export': 'error'
    }
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...propertiesMissingOnHermes,
        ...slowFormattingMethods
      ],
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket'
      ],
      'no-restricted-imports': [
        'error',
        ...[
          'lucide-react-native',
          'date-fns',
          'date-fns/locale',
          '@expo-google-fonts/onest'
        ].map(name => ({
          name,
          allowTypeImports: true,
          message: 'Metro bundles the whole package. Import by subpath.'
        }))
      ]
    }
  }
]);
