import { expect, test, vi } from 'vitest';
import { toResult } from '@/lib/errors';

test('an unexpected exception is logged, and has its own code', async () => {
  const logError = vi.spyOn(console, 'error').mockImplementationOnce(() => {});
  const exception = new TypeError('undefined is not a function');
  expect(await toResult(Promise.reject(exception))).toEqual({ ok: false, error: 'unexpected' });
  expect(logError).toHaveBeenCalledWith(expect.any(String), exception);
});
