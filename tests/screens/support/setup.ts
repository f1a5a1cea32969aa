import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import '@testing-library/react-native/dont-cleanup-after-each';
import { manualClock } from '../../doubles/manualClock';
import { killApp } from './app';
import { takeComplaints, watchConsole } from './console';

beforeEach(() => {
  jest.useFakeTimers({ now: manualClock().now() });
  watchConsole();
});

afterEach(async () => {
  await killApp();
  expect(takeComplaints()).toEqual([]);
});
