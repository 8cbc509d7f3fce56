import { renderHook } from '@testing-library/react-native';
import { HOUR_MS } from '../../../domain/time';
import useContainerRules from './useContainerRules';

const READ_AT = Date.parse('2027-02-01T06:00:00Z');
const bin = {
  status: 'ok',
  fillPct: 60,
  fillAt: new Date(READ_AT).toISOString(),
  fullAt: new Date(READ_AT + 14 * HOUR_MS).toISOString(),
};

test('the rules are kept until time alone changes a container', () => {
  const bins = [bin];
  const { result, rerender } = renderHook(
    hours => useContainerRules(bins, READ_AT + hours * HOUR_MS, 180),
    { initialProps: 0 },
  );
  const after = hours => {
    rerender(hours);
    return [result.current.conditionOf(bin), result.current.isSoon(bin)];
  };
  const first = result.current;
  expect(after(1)).toEqual(['medium', false]);
  expect(result.current).toBe(first);
  expect(after(2)).toEqual(['medium', true]);
  expect(after(3)).toEqual(['offline', true]);
});
