import {getLaterVersion} from './merge';
import {planMerge} from './planMerge';

const OLDER = {id: 'a', name: 'Safe', updatedAt: '2027-01-08T09:00:00.000Z'};
const NEWER = {id: 'a', name: 'Vault', updatedAt: '2027-01-08T10:00:00.000Z'};
const EMPTY_PLAN = {changes: [], acknowledgedIds: [], pendingIds: []};

it('acknowledges an entity that equals its remote version', () => {
  expect(planMerge([OLDER], [{...OLDER}], getLaterVersion)).toEqual({
    ...EMPTY_PLAN,
    acknowledgedIds: ['a'],
  });
});

it('keeps a newer local version pending', () => {
  expect(planMerge([NEWER], [OLDER], getLaterVersion)).toEqual({...EMPTY_PLAN, pendingIds: ['a']});
});

it('takes a newer remote version without marking it pending', () => {
  const {changes} = planMerge([OLDER], [NEWER], getLaterVersion);

  expect(changes).toEqual([{local: OLDER, merged: NEWER, isPending: false}]);
});

it('marks a combination of both versions pending', () => {
  const merged = {...NEWER, name: OLDER.name};

  const {changes} = planMerge([OLDER], [NEWER], () => merged);

  expect(changes).toEqual([{local: OLDER, merged, isPending: true}]);
});
