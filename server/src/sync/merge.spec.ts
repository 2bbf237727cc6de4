import {buildRecords} from '../../test/support/builders';
import {planMerge} from './merge';

describe('planMerge', () => {
  const [record] = buildRecords(1, 100);
  const earlierVersion = {...record, updatedAt: '2020-01-01T00:00:00.000Z'};

  it('counts the decoded size of a new record', () => {
    expect(planMerge([record], new Map())).toEqual({newerRecords: [record], addedByteCount: 100});
  });

  it.each([
    [40, 60],
    [130, -30],
  ])('counts replacing %i bytes with 100 as %i', (byteCount, addedByteCount) => {
    const storedVersions = new Map([[record.id, {...earlierVersion, byteCount}]]);

    expect(planMerge([record], storedVersions)).toEqual({newerRecords: [record], addedByteCount});
  });

  it('omits a record that is not newer than the stored version', () => {
    const storedVersions = new Map([[record.id, {...record, byteCount: 40}]]);

    expect(planMerge([record], storedVersions)).toEqual({newerRecords: [], addedByteCount: 0});
  });
});
