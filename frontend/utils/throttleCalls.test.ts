import { systemClock } from './systemClock';
import { throttleCalls } from './throttleCalls';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('throttleCalls', () => {
  it('runs the first call at once and all later calls of an interval once at its end', () => {
    const callback = jest.fn();
    const { call } = throttleCalls(systemClock, 1000, callback);

    for (let index = 0; index < 5; index++) call();
    expect(callback).toHaveBeenCalledTimes(1);
    jest.runAllTimers();

    expect(callback).toHaveBeenCalledTimes(2);
  });

  it('drops a pending call on cancel', () => {
    const callback = jest.fn();
    const { call, cancel } = throttleCalls(systemClock, 1000, callback);
    call();
    call();

    cancel();
    jest.runAllTimers();

    expect(callback).toHaveBeenCalledTimes(1);
  });
});
