import {getLaterVersion, mergeContainer, mergeTransaction} from './merge';

const EARLIER = '2027-01-08T09:00:00.000Z';
const LATER = '2027-01-08T10:00:00.000Z';

it.each([
  {local: LATER, remote: EARLIER, expected: 'local'},
  {local: EARLIER, remote: LATER, expected: 'remote'},
  {local: LATER, remote: LATER, expected: 'remote'},
])('chooses $expected for local $local and remote $remote', ({local, remote, expected}) => {
  const version = getLaterVersion(
    {side: 'local', updatedAt: local},
    {side: 'remote', updatedAt: remote},
  );

  expect(version.side).toBe(expected);
});

it('lets a deleted container win over a later edit on either side', () => {
  const deleted = {name: '', updatedAt: EARLIER, deletedAt: EARLIER};
  const renamed = {name: 'Vault', updatedAt: LATER, deletedAt: null};

  expect([mergeContainer(deleted, renamed), mergeContainer(renamed, deleted)]).toEqual([
    deleted,
    deleted,
  ]);
});

it('combines an undo with a later note on either side', () => {
  const undone = {note: null, updatedAt: EARLIER, undone: true, undoneAt: EARLIER};
  const edited = {note: 'rent', updatedAt: LATER, undone: false, undoneAt: null};
  const expected = {note: 'rent', updatedAt: LATER, undone: true, undoneAt: EARLIER};

  expect([mergeTransaction(undone, edited), mergeTransaction(edited, undone)]).toEqual([
    expected,
    expected,
  ]);
});
