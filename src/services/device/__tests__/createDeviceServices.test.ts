import '../../../../test/setup/mockDeviceLibraries';

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Appearance, AppState, Share, type AppStateStatus } from 'react-native';

import { createDeviceServices } from '../createDeviceServices';

const services = createDeviceServices();

describe('connectivity', () => {
  it.each([
    [true, true],
    [false, false],
    // NetInfo reports null until it knows the state.
    [null, true],
  ])('reports isConnected %s as %s', (isConnected, expectedIsOnline) => {
    const listener = jest.fn();
    services.connectivity.onChange(listener);
    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  });

  it('turns off the reachability requests', () => {
    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });
});

describe('appState', () => {
  it.each<[AppStateStatus, number]>([
    ['active', 1],
    ['inactive', 0],
    ['background', 0],
  ])('answers the state %s with %i calls', (state, expectedCallCount) => {
    const listener = jest.fn();
    services.appState.onForeground(listener);
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('removes its subscription', () => {
    const remove = jest.fn();
    jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });
    services.appState.onForeground(jest.fn())();
    expect(remove).toHaveBeenCalled();
  });
});

describe('billing', () => {
  it.each(['getProduct', 'buy', 'restore'] as const)('rejects %s as unavailable', async (methodName) => {
    await expect(services.billing[methodName]()).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('systemTheme', () => {
  it.each([
    ['dark', 'dark'],
    [null, 'unspecified'],
  ] as const)('sets the colour scheme %s as %s', (colorScheme, expectedName) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    services.systemTheme.setColorScheme(colorScheme);
    expect(setColorScheme).toHaveBeenLastCalledWith(expectedName);
  });
});

describe('textSharing', () => {
  it('resolves when the user dismisses the share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
    await expect(services.textSharing.share('f/8')).resolves.toBeUndefined();
  });

  it('rejects when the share sheet cannot open', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));
    await expect(services.textSharing.share('f/8')).rejects.toThrow('Failed to open');
  });
});
