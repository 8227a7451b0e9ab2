import { renderHook } from '@testing-library/react-native';
import { SCAN_INTERVAL_MS } from '../../src/device/adapterSettings';
import { useScanLoop } from '../../src/device/useScanLoop';

jest.useFakeTimers();

function renderScanLoop(scanFrame) {
  const callbacks = { onFrameDecoded: jest.fn(), onError: jest.fn() };
  const { rerender } = renderHook(
    (isActive) => useScanLoop(scanFrame, { isActive, ...callbacks }),
    { initialProps: true },
  );
  return { ...callbacks, setIsActive: rerender };
}

function advanceIntervals(intervalCount) {
  return jest.advanceTimersByTimeAsync(intervalCount * SCAN_INTERVAL_MS);
}

it('reports every frame and tolerates non-consecutive failures', async () => {
  const error = new Error('capture failed');
  const results = [error, error, null, error, 'payload'];
  const { onFrameDecoded, onError } = renderScanLoop(async () => {
    const result = results.shift();
    if (result === error) throw error;
    return result;
  });
  await advanceIntervals(4);
  expect(onFrameDecoded.mock.calls).toEqual([[null], ['payload']]);
  expect(onError).not.toHaveBeenCalled();
});

it('reports one error and stops after three consecutive failures', async () => {
  const error = new Error('capture failed');
  const scanFrame = jest.fn().mockRejectedValue(error);
  const { onError } = renderScanLoop(scanFrame);
  await advanceIntervals(10);
  expect(scanFrame).toHaveBeenCalledTimes(3);
  expect(onError.mock.calls).toEqual([[error]]);
});

it('runs one scan at a time and discards a result that arrives after deactivation', async () => {
  const resolvers = [];
  const { onFrameDecoded, setIsActive } = renderScanLoop(
    () => new Promise((resolve) => resolvers.push(resolve)),
  );
  await advanceIntervals(10);
  setIsActive(false);
  resolvers[0]('payload');
  await advanceIntervals(10);
  expect(resolvers).toHaveLength(1);
  expect(onFrameDecoded).not.toHaveBeenCalled();
});
