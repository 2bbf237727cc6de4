import {assignUniqueNames} from './containerName';

function getUniqueNames(namesOldestFirst) {
  const containers = namesOldestFirst.map((name, index) => ({
    id: `id-${index}`,
    name,
    createdAt: `2027-01-0${index + 1}`,
  }));
  return assignUniqueNames(containers).map(({name}) => name);
}

it('numbers the later containers that have the same name', () => {
  expect(getUniqueNames(['Safe', 'safe', 'Safe'])).toEqual(['Safe', 'safe (2)', 'Safe (3)']);
});

it('skips a number that another container has in its own name', () => {
  expect(getUniqueNames(['Safe', 'Safe', 'Safe (2)'])).toEqual(['Safe', 'Safe (3)', 'Safe (2)']);
});
