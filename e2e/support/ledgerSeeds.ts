/** "Safe" holds 3 × $20 and 4 × 25¢. "Envelope" is empty. */
export const SAFE_AND_ENVELOPE = {
  containers: [{name: 'Safe'}, {name: 'Envelope', icon: 'email-outline', color: 'green'}],
  transactions: [{type: 'add', targetName: 'Safe', cash: {bill: {2000: 3}, coin: {25: 4}}}],
};

export const RENT_TRANSFER = {
  type: 'transfer',
  sourceName: 'Safe',
  targetName: 'Envelope',
  cash: {bill: {2000: 1}},
  note: 'rent',
};

/** "Safe" holds $41 and "Envelope" holds $20. */
export const AFTER_RENT_TRANSFER = {
  ...SAFE_AND_ENVELOPE,
  transactions: [...SAFE_AND_ENVELOPE.transactions, RENT_TRANSFER],
};

export const LONGEST_NAME = 'Wedding money from Grandmother Nguyễn Hà';
export const SECOND_LONG_NAME = 'Emergency envelope behind the bookshelf';

/** A 40-character name that holds 49,999,500,000 ₫. */
export const LONGEST_VALUES = {
  containers: [
    {name: LONGEST_NAME, currencyCode: 'VND', goalMinor: 90_000_000_000},
    {name: SECOND_LONG_NAME, currencyCode: 'VND', icon: 'email-outline', color: 'rose'},
  ],
  transactions: [
    {
      type: 'add',
      targetName: LONGEST_NAME,
      cash: {bill: {500000: 99_999}},
      note: 'Counted twice with the whole family at the kitchen table after the reception',
    },
  ],
};
