import tour from '../../e2e/testing/tour.json';
import { SCREENS } from './registry';

test('the browser’s tour of the app leaves out no screen', () => {
  const toured = new Set(Object.values(tour).flatMap(Object.keys));
  expect(toured).toEqual(new Set(SCREENS.map(screen => screen.name)));
});
