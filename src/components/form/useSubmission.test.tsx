import {act, renderHook} from '@testing-library/react-native';
import noop from 'lodash/noop';

import {AppError} from '../../utils/errors';
import {showToast} from '../toast/showToast';
import {useSubmission} from './useSubmission';

import '../../i18n';

jest.mock('../toast/showToast');

test('ignores a second call while the first is pending', async () => {
  const action = jest.fn().mockResolvedValue(undefined);
  const {result} = await renderHook(() => useSubmission(action));

  await act(() =>
    Promise.all([result.current.submit(), result.current.submit()]),
  );

  expect(action).toHaveBeenCalledTimes(1);
});

test('sets isSubmitting while the action is pending', async () => {
  const {result} = await renderHook(() =>
    useSubmission(() => new Promise(() => {})),
  );

  await act(() => {
    result.current.submit();
  });

  expect(result.current.isSubmitting).toBe(true);
});

test.each([
  [new AppError('offline', 'Network Error'), /internet connection/],
  [new AppError('storage', 'Write failed'), /free space/],
  [new TypeError('Unexpected value'), /^Something went wrong\./],
])('maps %s to a message for the user', async (error, expectedMessage) => {
  const {result} = await renderHook(() =>
    useSubmission(() => Promise.reject(error)),
  );

  await act(() => result.current.submit());

  expect(result.current.errorMessage).toMatch(expectedMessage);
});

test('clears the error when a retry succeeds', async () => {
  const action = jest
    .fn()
    .mockRejectedValueOnce(new Error('First call failed'));
  const {result} = await renderHook(() => useSubmission(action));
  await act(() => result.current.submit());

  await act(() => result.current.submit());

  expect(action).toHaveBeenCalledTimes(2);
  expect(result.current.errorMessage).toBeUndefined();
});

test('shows a toast for a rejection after the component has unmounted', async () => {
  let rejectAction: (error: Error) => void = noop;
  const {result, unmount} = await renderHook(() =>
    useSubmission(
      () =>
        new Promise((_resolve, reject) => {
          rejectAction = reject;
        }),
    ),
  );
  await act(() => {
    result.current.submit();
  });
  await unmount();

  await act(async () => rejectAction(new AppError('server', 'HTTP 504')));

  expect(showToast).toHaveBeenCalledWith({
    message: expect.stringContaining('at our end'),
    isError: true,
  });
});
