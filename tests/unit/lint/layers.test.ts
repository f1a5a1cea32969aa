import { readdirSync } from 'node:fs';
import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const MAY_IMPORT = {
  navigators: 'screens components navigation application content domain i18n theme',
  screens: 'components navigation application content domain i18n theme',
  components: 'navigation application content domain i18n theme',
  navigation: 'application content domain i18n theme',
  application: 'services content domain i18n theme',
  services: 'content domain i18n theme',
  content: 'domain i18n theme',
  domain: '',
  i18n: 'domain',
  theme: 'domain',
};
const FOLDERS = Object.keys(MAY_IMPORT);

const GUARDS = ['import/no-restricted-paths', 'no-restricted-imports', 'import/no-unresolved'];
const eslint = new ESLint({ ruleFilter: ({ ruleId }) => GUARDS.includes(ruleId) });

/** The lines that ESLint refuses in a file of this folder. */
async function refused(folder, lines) {
  const filePath = `src/${folder}/nested/probe.ts`;
  const [{ messages }] = await eslint.lintText(lines.join('\n'), { filePath });
  // An import that leads nowhere would escape the rule, and prove nothing.
  expect(messages.filter(({ fatal, ruleId }) => fatal || ruleId === GUARDS[2])).toEqual([]);
  return messages.map(({ line }) => lines[line - 1]);
}

/** One of a folder's modules, and its index if it has one, in each way that they can be imported. */
function importsOf(folder) {
  const files = readdirSync(`src/${folder}`, { recursive: true, encoding: 'utf8' });
  const inner = files.find((file) => /(?<!index|\.d)\.tsx?$/.test(file)).replace(/\.tsx?$/, '');
  return [`${folder}/${inner}`, ...(files.includes('index.ts') ? [folder] : [])]
    .flatMap((module) => [`@/${module}`, `../../${module}`])
    .flatMap((path) => [
      `import '${path}';`,
      `import type {} from '${path}';`,
      `export * from '${path}';`,
      `void import('${path}');`,
      `require('${path}');`,
    ]);
}

test('every folder of src has its place', () => {
  const entries = readdirSync('src', { withFileTypes: true });
  const folders = entries.filter((entry) => entry.isDirectory()).map(({ name }) => name);
  expect(folders.sort()).toEqual(FOLDERS.toSorted());
});

test.each(FOLDERS)('%s imports what it may, and nothing else', async (folder) => {
  const allowed = [folder, ...MAY_IMPORT[folder].split(' ')];
  const forbidden = FOLDERS.filter((other) => !allowed.includes(other));
  expect(await refused(folder, FOLDERS.flatMap(importsOf))).toEqual(forbidden.flatMap(importsOf));
});

test('the domain takes no framework, but may take a plain library', async () => {
  const importing = (names) => names.map((name) => `import '${name}';`);
  const frameworks = importing([
    'react',
    'react-native',
    '@react-navigation/native',
    'expo',
    'expo-crypto',
    'zustand/vanilla',
  ]);
  const lines = [...frameworks, ...importing(['date-fns', 'minisearch'])];
  expect(await refused('domain', lines)).toEqual(frameworks);
  expect(await refused('application', lines)).toEqual([]);
});
