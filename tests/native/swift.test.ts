import { readFileSync } from 'node:fs';
import { setFlagsFromString } from 'node:v8';
import { beforeAll, expect, test } from 'vitest';
import { Language, type Node, Parser } from 'web-tree-sitter';

const read = (path: string) => readFileSync(path, 'utf8');
const SOURCE = read('modules/timer-alarms/ios/TimerAlarmsModule.swift');
const CALLER = read('src/services/alerts/phone/ios/alarmKit.ts');

let parse: (source: string) => Node;

beforeAll(async () => {
  // V8's optimising compiler spends seconds and gigabytes on this grammar.
  setFlagsFromString('--liftoff-only');
  await Parser.init();
  const swift = await Language.load('node_modules/tree-sitter-wasms/out/tree-sitter-swift.wasm');
  const parser = new Parser().setLanguage(swift);
  parse = (source) => parser.parse(source).rootNode;
});

/** What the compiler sees where AlarmKit cannot be imported. */
const withoutAlarmKit = SOURCE.replace(/#if canImport\(AlarmKit\)[^]*?#endif/g, '');

test('the module is well-formed Swift, with AlarmKit and without', () => {
  expect(parse(SOURCE).toString()).not.toMatch(/ERROR|MISSING/);
  expect(parse(withoutAlarmKit).toString()).not.toMatch(/ERROR|MISSING/);
  expect(withoutAlarmKit).not.toMatch(/^\s*#|AlarmManager|import AlarmKit/m);
});

test.each([
  ['a brace', /}\s*$/],
  ['a comma', /,(?=\s+textColor)/],
  ['a quote', /"(?=\) {)/],
])('the check notices %s that is missing', (_, pattern) => {
  expect(parse(SOURCE.replace(pattern, '')).toString()).toMatch(/ERROR|MISSING/);
});

test('AlarmKit is used only where the system has it', () => {
  const isGuarded = (node: Node | null): boolean =>
    node !== null && (node.text.startsWith('if #available(iOS 26.1, *)') || isGuarded(node.parent));
  const uses = parse(SOURCE)
    .descendantsOfType('simple_identifier')
    .filter(({ text }) => /^Alarm(?!Kit$)/.test(text));
  expect(uses.length).toBeGreaterThan(0);
  expect(uses.filter((use) => !isGuarded(use)).map(({ text }) => text)).toEqual([]);
});

test('it has the name, the four calls and the parameters that TypeScript expects', () => {
  const calls = (text: string, pattern: RegExp) =>
    [...text.matchAll(pattern)].map(([, name, parameters]) => [
      name,
      parameters
        .toLowerCase()
        .replace('double', 'number')
        .replace(/bool\b/, 'boolean'),
    ]);
  const declared = calls(
    CALLER.split('TimerAlarmsModule {')[1].split('}')[0],
    /(\w+)\((.*)\): Pro/g,
  );
  expect(declared).toHaveLength(4);
  expect(calls(SOURCE, /AsyncFunction\("(\w+)"\) { \((.*?)\)/g)).toEqual(declared);
  expect(CALLER).toContain(`('${/Name\("(\w+)"\)/.exec(SOURCE)[1]}')`);
});
