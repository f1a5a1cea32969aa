import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import type { LiveActivityLayout } from 'expo-widgets';
import { beforeAll, expect, test } from 'vitest';
import type { TimerActivityProps } from '@/services/alerts/phone/ios/timerActivityLayout';
import { lightColors } from '@/theme/colors';
import { runNode } from './runNode';

interface View {
  type: string;
  props: { children?: unknown; text?: string; timerInterval?: unknown; systemName?: string };
}

const RUNTIME = resolve('.cache/widget-runtime.js');
const RUNNING: TimerActivityProps = {
  label: 'Soft eggs',
  startedAt: 1_772_352_000_000,
  endsAt: 1_772_352_360_000,
  pausedTimeLeft: null,
  caption: 'Ends at 8:06',
  doneText: 'Done',
  doneCaption: 'Time is up',
  colors: lightColors,
};
const PAUSED = { ...RUNNING, pausedTimeLeft: '4:10', caption: 'Paused' };

const widget = createContext({ console });

/** The string that the app hands to the widget, made by the Babel that Metro uses. */
function compileLayout(): string {
  const requireFromExpo = createRequire(resolve('node_modules/expo/package.json'));
  const { code } = requireFromExpo('@babel/core').transformFileSync(
    'src/services/alerts/phone/ios/timerActivityLayout.tsx',
    {
      presets: [requireFromExpo.resolve('babel-preset-expo')],
      caller: { name: 'metro', bundler: 'metro', platform: 'ios', isDev: false },
    },
  );
  const exports = { timerActivityLayout: '' };
  runInContext(code, createContext({ exports, require: () => ({}) }));
  return exports.timerActivityLayout;
}

function flatten(node: unknown): View[] {
  if (Array.isArray(node)) return node.flatMap(flatten);
  return node ? [node as View, ...flatten((node as View).props.children)] : [];
}

/** Each region's views, as JSON carries them to SwiftUI. */
function render(props: TimerActivityProps, isStale: boolean) {
  const regions = JSON.parse(JSON.stringify(widget.__expoWidgetRender(props, { isStale })));
  const views = (region: keyof LiveActivityLayout) => flatten(regions[region]);
  const shown = (region: keyof LiveActivityLayout) =>
    views(region).flatMap(
      ({ props }) => props.text ?? props.timerInterval ?? props.systemName ?? [],
    );
  return { shown, allViews: flatten(Object.values(regions)) };
}

beforeAll(() => {
  runNode('node_modules/expo-widgets/scripts/build-bundle.mjs', [
    resolve('.'),
    '--bundle-output',
    RUNTIME,
  ]);
  runInContext(readFileSync(RUNTIME, 'utf8'), widget);
  runInContext(`globalThis.__expoWidgetLayout = (${compileLayout()})`, widget);
});

test('running, it ticks on the lock screen and in the Dynamic Island', () => {
  const { shown } = render(RUNNING, false);
  const ticking = { lower: RUNNING.startedAt, upper: RUNNING.endsAt };
  expect(shown('banner')).toEqual(['timer', 'Soft eggs', 'Ends at 8:06', ticking, ticking]);
  expect(shown('compactTrailing')).toEqual([ticking]);
  expect(shown('expandedTrailing')).toEqual([ticking]);
  expect(shown('expandedBottom')).toEqual(['Soft eggs', 'Ends at 8:06', ticking]);
});

test.each([false, true])('paused, it stands still (stale: %s)', (isStale) => {
  const { shown } = render(PAUSED, isStale);
  expect(shown('banner')).toEqual(['pause.fill', 'Soft eggs', 'Paused', '4:10']);
  expect(shown('compactTrailing')).toEqual(['4:10']);
});

test('stale, it says that the timer is done', () => {
  const { shown } = render(RUNNING, true);
  expect(shown('banner')).toEqual(['bell.fill', 'Soft eggs', 'Time is up', 'Done']);
  expect(shown('compactTrailing')).toEqual(['Done']);
  expect(shown('minimal')).toEqual(['bell.fill']);
});

test('it uses only views that the widget can draw', () => {
  const swift = readFileSync('node_modules/expo-widgets/ios/Widgets/DynamicView.swift', 'utf8');
  const types = render(RUNNING, false).allViews.map(({ type }) => type);
  expect(types).toContain('ProgressView');
  expect(types.filter((type) => !swift.includes(`case "${type}":`))).toEqual([]);
});
