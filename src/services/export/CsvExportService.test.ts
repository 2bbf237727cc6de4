import {parse} from 'papaparse';

import {createI18n} from '@i18n/createI18n';
import {createMoneyFormatter} from '@i18n/createMoneyFormatter';
import {en} from '@i18n/locales/en';
import {
  buildDenomination,
  buildRemoval,
  COUNTS_OF_61_USD,
  ONE_20_BILL,
  USD_5_BILL,
} from '@test/builders';
import {buildHistoryFilter, createLongHistoryFixture} from '@test/historyFixture';
import {createLedgerFixture, createTransferFixture} from '@test/ledgerFixture';

function buildExportRequest(overrides = {}) {
  const {describeDenomination} = createMoneyFormatter(createI18n('en').t, 'en-US', false);
  const {types, deletedContainer} = en.history;
  return {
    filter: buildHistoryFilter(),
    locale: 'en-US',
    labels: {header: en.history.export.columns, types, deletedContainer, describeDenomination},
    destination: 'share',
    signal: new AbortController().signal,
    onProgress: () => {},
    onFileCreated: async () => {},
    ...overrides,
  };
}

async function exportText({csvExportService, platform}, overrides = {}) {
  await csvExportService.exportHistory(buildExportRequest(overrides));
  return Buffer.from(platform.fileAccess.sharedFiles[0].bytes).toString('utf8');
}

async function exportRows(fixture, overrides = {}) {
  return parse(await exportText(fixture, overrides), {header: true, skipEmptyLines: true}).data;
}

/** The newest transaction is a removal of $20. */
async function createRemovalFixture(overrides = {}) {
  const fixture = await createLedgerFixture({counts: COUNTS_OF_61_USD});
  fixture.platform.clock.advanceTime(60_000);
  await fixture.ledgerService.saveTransaction(
    buildRemoval(fixture.container, ONE_20_BILL, overrides),
  );
  return fixture;
}

it('writes a byte order mark, a header and one row per transaction with its breakdown', async () => {
  const fixture = await createRemovalFixture({
    note: 'Café, ₹',
    returnedQuantities: {[USD_5_BILL.id]: 1},
  });

  const text = await exportText(fixture);

  expect(text.split('\r\n')).toEqual([
    '\ufeffDate,Time,Type,From,To,Amount,Net,Currency,Note,Bills and coins,Change or earlier count,Undone',
    '2027-01-08,09:42:00,Cash removed,Safe,,-15.00,-15.00,USD,"Café, ₹",$20 bills × 1,$5 bills × 1,',
    '2027-01-08,09:41:00,Cash added,,Safe,61.00,61.00,USD,,$20 bills × 3 + 25¢ coins × 4,,',
    '',
  ]);
});

it.each([
  ['Café, ₹', 'Café, ₹'],
  ['=1+1', "'=1+1"],
  ['=1+1\nsecond line', "'=1+1\nsecond line"],
  ['@home', "'@home"],
  ['- milk', "'- milk"],
  ['-20', "'-20"],
  ['007', "'007"],
  ['1/2', "'1/2"],
  ['The "big" one; paid\nin full', 'The "big" one; paid\nin full'],
])('keeps the note %j as text, and its removal as a number', async (note, expected) => {
  const [row] = await exportRows(await createRemovalFixture({note}));

  expect(row).toMatchObject({Note: expected, Amount: '-20.00'});
});

it('keeps a container name that looks like a formula as text', async () => {
  const [row] = await exportRows(
    await createLedgerFixture({name: '=Safe', counts: COUNTS_OF_61_USD}),
  );

  expect(row.To).toBe("'=Safe");
});

it.each([
  ['en-US', ',-20.00,'],
  ['es-MX', ',-20.00,'],
  ['es-ES', ';-20,00;'],
  ['de-DE', ';-20,00;'],
  ['de-CH', ';-20.00;'],
  ['ar-EG', ';-20.00;'],
])('uses the separators of %s', async (locale, expected) => {
  expect(await exportText(await createRemovalFixture(), {locale})).toContain(expected);
});

it.each([
  ['JPY', 10000, 3, '30000'],
  ['KWD', 250, 3, '0.750'],
  ['IDR', 10000000, 215, '21500000.00'],
])('writes %s at its own scale', async (currencyCode, valueMinor, quantity, expected) => {
  const counts = {[buildDenomination(currencyCode, 'bill', valueMinor).id]: quantity};

  const [row] = await exportRows(await createLedgerFixture({currencyCode, counts}));

  expect(row.Amount).toBe(expected);
});

it('marks an undone transaction and leaves it out of Net', async () => {
  const fixture = await createTransferFixture();
  await fixture.ledgerService.undoTransaction(fixture.transfer.id);

  const [row] = await exportRows(fixture, {
    filter: buildHistoryFilter({containerId: fixture.safe.id}),
  });

  expect(row).toMatchObject({Amount: '-20.00', Net: '0.00', Undone: '2027-01-08 09:41:00'});
});

it('names the deleted side of a transfer', async () => {
  const fixture = await createTransferFixture();
  await fixture.containerService.deleteContainer(fixture.envelope.id);

  const [row] = await exportRows(fixture);

  expect(row).toMatchObject({From: 'Safe', To: '(deleted container)', Net: '-20.00'});
});

describe('a long history', () => {
  it('exports every transaction once', async () => {
    const rows = await exportRows(await createLongHistoryFixture(1100));

    expect(rows.map(row => row.Note)).toEqual(
      Array.from({length: 1100}, (_, index) => `Sale ${1100 - index}`),
    );
  });

  it('reports its progress', async () => {
    const onProgress = jest.fn();

    await exportText(await createLongHistoryFixture(1100), {onProgress});

    expect(onProgress.mock.calls).toEqual([[500], [1000], [1100]]);
  });

  it('shares nothing after a cancellation', async () => {
    const {csvExportService, platform} = await createLongHistoryFixture(1100);
    const controller = new AbortController();

    await csvExportService.exportHistory(
      buildExportRequest({signal: controller.signal, onProgress: () => controller.abort()}),
    );

    expect(platform.fileAccess.sharedFiles).toEqual([]);
  });
});
