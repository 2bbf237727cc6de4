import {splitIntoRequests} from './splitIntoRequests';

it.each([
  {recordCount: 0, expected: []},
  {recordCount: 16, expected: [16]},
  {recordCount: 33, expected: [16, 16, 1]},
])('splits $recordCount records of 64 KB into $expected', ({recordCount, expected}) => {
  const records = Array(recordCount).fill({ciphertext: 'A'.repeat(64 * 1024)});

  expect(splitIntoRequests(records).map(request => request.length)).toEqual(expected);
});
