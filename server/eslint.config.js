import eslint from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

// A module imports only the modules of earlier layers, and only through their index.ts.
const MODULE_LAYERS = [
  ['access', 'health'],
  ['users', 'geo'],
  ['auth', 'groups', 'media', 'assistant', 'notifications'],
  ['chats', 'verification', 'receipts', 'plans'],
  ['expenses', 'locations', 'sos', 'calls', 'moderation'],
  ['participants'],
  ['events', 'trip-history', 'guests'],
  ['invites', 'accounts', 'expense-files'],
];

const moduleZones = MODULE_LAYERS.flatMap((layer, layerIndex) => {
  const allowedEntries = MODULE_LAYERS.slice(0, layerIndex)
    .flat()
    .map((moduleName) => `./${moduleName}/index.ts`);
  return layer.map((moduleName) => ({
    target: `./src/modules/${moduleName}`,
    from: './src/modules',
    except: [`./${moduleName}`, ...allowedEntries],
    message: 'Import only the index.ts of a module in a lower layer.',
  }));
});

export default defineConfig(
  { ignores: ['dist', 'storage'] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['{src,dev,scripts,bench}/**/*.ts'],
    ignores: ['**/*.test.ts'],
    plugins: { 'import-x': importX },
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...moduleZones,
            { target: './src', from: ['./dev', './test', './bench', './scripts'] },
            { target: './src/{adapters,db,http,jobs,realtime}/**', from: './src/modules' },
          ],
        },
      ],
    },
  },
);
