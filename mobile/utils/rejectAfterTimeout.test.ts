import { rejectAfterTimeout } from './rejectAfterTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('rejectAfterTimeout', () => {
  it('resolves with the value of the promise', async () => {
    await expect(rejectAfterTimeout(Promise.resolve('value'), 100)).resolves.toBe('value');
  });

  it('rejects with the error of the promise', async () => {
    await expect(rejectAfterTimeout(Promise.reject(new Error('read failed')), 100)).rejects.toThrow('read failed');
  });

  it('rejects when timeoutMs elapses first', async () => {
    const result = rejectAfterTimeout(new Promise(() => undefined), 100);
    jest.advanceTimersByTime(100);
    await expect(result).rejects.toThrow('promise did not settle within 100 ms');
  });

  it('clears its timer when the promise settles', async () => {
    await rejectAfterTimeout(Promise.resolve(), 100);
    await jest.advanceTimersByTimeAsync(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});
