import { groupBy } from './groupBy';

it('keeps the order of keys and items', () => {
  expect([...groupBy(['b2', 'a1', 'b1'], item => item[0])]).toEqual([
    ['b', ['b2', 'b1']],
    ['a', ['a1']],
  ]);
});
