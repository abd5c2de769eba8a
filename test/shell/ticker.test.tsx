import { act, renderHook } from '@testing-library/react-native';

import { useTicker } from '../../App/Helpers/useTicker';

test('readings that began apart change on the same beat, which ends with the last of them', () => {
  jest.useFakeTimers();
  const pass = (ms: number) => act(() => jest.advanceTimersByTime(ms));
  const read = jest.fn(() => 1);
  const first = renderHook(() => useTicker(read));
  pass(150);
  const second = renderHook(() => useTicker(read));
  read.mockReturnValue(2);
  pass(50);
  expect([first.result.current, second.result.current]).toEqual([2, 2]);

  first.unmount();
  read.mockReturnValue(3);
  pass(200);
  expect(second.result.current).toBe(3);

  second.unmount();
  read.mockClear();
  pass(1000);
  expect(read).not.toHaveBeenCalled();
});
