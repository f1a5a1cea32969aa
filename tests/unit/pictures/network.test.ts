import type * as ExpoNetwork from 'expo-network';
import { expect, it, vi } from 'vitest';
import { network } from '@/services/network/network';
import { settle } from '../../doubles/manualClock';

const expo = vi.hoisted(() => ({
  addNetworkStateListener: vi.fn<typeof ExpoNetwork.addNetworkStateListener>(),
  getNetworkStateAsync: vi.fn<typeof ExpoNetwork.getNetworkStateAsync>(),
}));
vi.mock('expo-network', () => expo);

const state = (type: `${ExpoNetwork.NetworkStateType}`, isInternetReachable = type !== 'NONE') => ({
  type: type as ExpoNetwork.NetworkStateType,
  isConnected: type !== 'NONE',
  isInternetReachable,
});

function watch(first: Promise<ExpoNetwork.NetworkState>) {
  const reports: boolean[] = [];
  expo.getNetworkStateAsync.mockReturnValue(first);
  network.watch((online) => reports.push(online));
  return { reports, emit: expo.addNetworkStateListener.mock.lastCall![0] };
}

it('reports each new connection, but no repeat of the same one', async () => {
  const { reports, emit } = watch(Promise.resolve(state('NONE')));
  await settle();
  const beforeLogin = state('WIFI', false);
  [
    beforeLogin,
    beforeLogin,
    state('WIFI'),
    state('WIFI'),
    state('CELLULAR'),
    state('NONE'),
  ].forEach(emit);
  expect(reports).toEqual([false, true, true, true, false]);
});

it('ignores a first reading that an event has overtaken', async () => {
  const { reports, emit } = watch(Promise.resolve(state('NONE')));
  emit(state('WIFI'));
  await settle();
  expect(reports).toEqual([true]);
});

it('takes an unreadable state as online, so that downloads are still tried', async () => {
  const { reports } = watch(Promise.reject(new Error('Unable to access network information')));
  await settle();
  expect(reports).toEqual([true]);
});
