import { AppState } from 'react-native';

import { appLifecycle } from '../../frontend/services/platform/appLifecycle';

function collectNotifications([initialStatus, ...laterStatuses]) {
  const notifications = [];
  AppState.currentState = initialStatus;
  appLifecycle.subscribe((isForeground) => notifications.push(isForeground));
  const [, emitStatus] = AppState.addEventListener.mock.lastCall;
  laterStatuses.forEach((status) => emitStatus(status));
  return notifications;
}

describe('app lifecycle', () => {
  it('reports the background when the system starts the app there', () => {
    expect(collectNotifications(['background'])).toEqual([false]);
  });

  it('stays in the foreground while the app is inactive', () => {
    expect(collectNotifications(['active', 'inactive', 'active'])).toEqual([true]);
  });

  it('notifies once of entering the background and once of leaving it', () => {
    const statuses = ['active', 'inactive', 'background', 'inactive', 'active'];

    expect(collectNotifications(statuses)).toEqual([true, false, true]);
  });

  it('removes its AppState listener on unsubscribe', () => {
    const remove = jest.fn();
    AppState.addEventListener.mockReturnValueOnce({ remove });
    const unsubscribe = appLifecycle.subscribe(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
