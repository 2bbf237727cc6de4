import type {LedgerSeed, TransactionSeed} from './seedLedger';

const SAFE = 'Home safe';
const TILL = 'Market till';
const GROCERIES = 'Groceries';
const VACATION = 'Vacation';
const WALLET = 'Travel wallet';

const OPENING_COUNT = {type: 'add', daysAgo: 200, note: 'Opening count'} as const;

const OPENING_COUNTS: TransactionSeed[] = [
  {
    ...OPENING_COUNT,
    targetName: SAFE,
    time: '10:05',
    cash: {bill: {10000: 8, 5000: 9, 2000: 20, 1000: 7, 500: 6, 100: 14}, coin: {25: 23, 10: 8}},
  },
  {
    ...OPENING_COUNT,
    targetName: TILL,
    time: '10:20',
    cash: {bill: {1000: 5, 500: 10, 100: 40}, coin: {25: 40}},
  },
  {...OPENING_COUNT, targetName: VACATION, time: '10:24', cash: {bill: {2000: 2}}},
  {
    ...OPENING_COUNT,
    targetName: WALLET,
    time: '10:31',
    cash: {bill: {5000: 2, 2000: 3, 1000: 2}, coin: {200: 2, 100: 1, 50: 1}},
  },
];

/** A market day, and what happens to its takings over the following days. */
function createMarketCycle(daysAgo: number, index: number): TransactionSeed[] {
  const groceryCash = {bill: {2000: 5 + ((index * 3) % 7)}};
  return [
    {
      type: 'add',
      targetName: TILL,
      daysAgo,
      time: '16:40',
      note: 'Farmers’ market',
      cash: {bill: {10000: 1, 5000: 1, 2000: groceryCash.bill[2000] + 2, 1000: 1, 500: 1}},
    },
    {
      type: 'remove',
      sourceName: TILL,
      daysAgo,
      time: '16:55',
      note: 'Stall fee',
      cash: {bill: {2000: 1, 1000: 1, 500: 1}},
    },
    {
      type: 'transfer',
      sourceName: TILL,
      targetName: SAFE,
      daysAgo,
      time: '19:10',
      cash: {bill: {10000: 1, 2000: 1}},
    },
    {
      type: 'transfer',
      sourceName: TILL,
      targetName: VACATION,
      daysAgo,
      time: '19:12',
      note: 'For Lisbon',
      cash: {bill: {5000: 1}},
    },
    {
      type: 'transfer',
      sourceName: TILL,
      targetName: GROCERIES,
      daysAgo: daysAgo - 1,
      time: '09:00',
      note: 'Food budget',
      cash: groceryCash,
    },
    {
      type: 'remove',
      sourceName: GROCERIES,
      daysAgo: daysAgo - 8,
      time: '18:25',
      note: 'Supermarket',
      cash: groceryCash,
    },
  ];
}

const RECENT_TRANSACTIONS: TransactionSeed[] = [
  {type: 'add', targetName: WALLET, daysAgo: 6, time: '11:02', cash: {bill: {5000: 1}}},
  {
    type: 'recount',
    targetName: SAFE,
    daysAgo: 6,
    time: '18:20',
    cash: {bill: {10000: 18, 5000: 9, 2000: 30, 1000: 7, 500: 6, 100: 14}, coin: {25: 22, 10: 8}},
  },
  {
    type: 'add',
    targetName: VACATION,
    daysAgo: 2,
    time: '13:15',
    note: 'Birthday gift',
    cash: {bill: {10000: 1}},
  },
  {
    type: 'remove',
    sourceName: TILL,
    daysAgo: 2,
    time: '16:00',
    note: 'Stall fee',
    isUndone: true,
    cash: {bill: {1000: 3, 500: 1}},
  },
  {
    type: 'add',
    targetName: TILL,
    daysAgo: 2,
    time: '19:30',
    note: 'Evening market',
    cash: {bill: {2000: 9, 1000: 5, 500: 4, 100: 12}, coin: {25: 3}},
  },
  {
    type: 'transfer',
    sourceName: SAFE,
    targetName: GROCERIES,
    time: '07:40',
    note: 'Weekly budget',
    cash: {bill: {2000: 6}},
  },
  {
    type: 'remove',
    sourceName: GROCERIES,
    time: '08:05',
    note: 'Bakery\nBread and rolls for the weekend',
    cash: {bill: {2000: 1}},
    returnedCash: {bill: {500: 1, 100: 2}, coin: {25: 2}},
  },
];

/** 200 days of transactions in five containers. */
export const DEMO_LEDGER: LedgerSeed = {
  containers: [
    {name: SAFE},
    {name: TILL, icon: 'cash-register', color: 'amber'},
    {name: GROCERIES, icon: 'email-outline', color: 'green'},
    {name: VACATION, icon: 'airplane', color: 'teal', goalMinor: 150000},
    {name: WALLET, icon: 'wallet-outline', color: 'rose', currencyCode: 'EUR'},
  ],
  transactions: [
    ...OPENING_COUNTS,
    ...[153, 139, 118, 97, 76, 62, 48, 34, 27, 20].flatMap(createMarketCycle),
    ...RECENT_TRANSACTIONS,
  ],
};
