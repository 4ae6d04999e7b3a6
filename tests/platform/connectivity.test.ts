import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from '../../frontend/services/platform/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const NO_NETWORK = { type: 'none', isConnected: false, details: null };
const CELLULAR = { type: 'cellular', isConnected: true, details: {} };

function createWifiState(details = {}) {
  return { type: 'wifi', isConnected: true, details: { ipAddress: '192.0.2.10', ...details } };
}

function collectNotifications(states) {
  const notifications = [];
  createConnectivity().subscribe((hasNetwork) => notifications.push(hasNetwork));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach((state) => emitState(state));
  return notifications;
}

describe('connectivity', () => {
  it('turns the reachability probe off', () => {
    createConnectivity();

    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  it('reports a network on a LAN that has no internet', () => {
    const state = { ...createWifiState(), isInternetReachable: false };

    expect(collectNotifications([state])).toEqual([true]);
  });

  it('reports a network while the state is unknown', () => {
    const state = { type: 'unknown', isConnected: null, details: null };

    expect(collectNotifications([state])).toEqual([true]);
  });

  it('notifies when the network is lost and when it returns', () => {
    expect(collectNotifications([CELLULAR, NO_NETWORK, CELLULAR])).toEqual([true, false, true]);
  });

  it('notifies of a change from Wi-Fi to cellular', () => {
    expect(collectNotifications([createWifiState(), CELLULAR])).toEqual([true, true]);
  });

  it('notifies of a change to another Wi-Fi network', () => {
    const states = [createWifiState(), createWifiState({ ipAddress: '198.51.100.7' })];

    expect(collectNotifications(states)).toEqual([true, true]);
  });

  it('ignores a change of signal strength', () => {
    const states = [createWifiState({ strength: 80 }), createWifiState({ strength: 35 })];

    expect(collectNotifications(states)).toEqual([true]);
  });

  it('removes its NetInfo listener on unsubscribe', () => {
    const removeListener = jest.fn();
    NetInfo.addEventListener.mockReturnValueOnce(removeListener);
    const unsubscribe = createConnectivity().subscribe(jest.fn());

    unsubscribe();

    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});
