// Far below the server's 8 MB, so that a request fits its timeout on a slow connection.
const MAX_REQUEST_CIPHERTEXT_LENGTH = 1024 * 1024;

/** Splits a batch by size, keeping its order. An empty batch yields no request. */
export function splitIntoRequests<Item extends {ciphertext: string}>(records: Item[]): Item[][] {
  const requests: Item[][] = [];
  let requestLength = 0;
  for (const record of records) {
    const request = requests.at(-1);
    requestLength += record.ciphertext.length;
    if (request !== undefined && requestLength <= MAX_REQUEST_CIPHERTEXT_LENGTH) {
      request.push(record);
    } else {
      requests.push([record]);
      requestLength = record.ciphertext.length;
    }
  }
  return requests;
}
