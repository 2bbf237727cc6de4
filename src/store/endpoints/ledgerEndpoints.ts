import type {TransactionInput, TransactionWithLines} from '@domain/ledger/transaction';

import {baseApi, createCommandFn, createQueryFn, LEDGER_TAGS} from '../baseApi';

export const {useSaveTransactionMutation, useUndoTransactionMutation, useUpdateNoteMutation} =
  baseApi.injectEndpoints({
    endpoints: build => ({
      saveTransaction: build.mutation<TransactionWithLines, TransactionInput>({
        queryFn: createQueryFn(({ledgerService}, input) => ledgerService.saveTransaction(input)),
        invalidatesTags: LEDGER_TAGS,
      }),
      undoTransaction: build.mutation<null, string>({
        queryFn: createCommandFn(({ledgerService}, id) => ledgerService.undoTransaction(id)),
        invalidatesTags: LEDGER_TAGS,
      }),
      updateNote: build.mutation<null, {transactionId: string; note: string}>({
        queryFn: createCommandFn(({ledgerService}, {transactionId, note}) =>
          ledgerService.updateNote(transactionId, note),
        ),
        invalidatesTags: ['Transaction'],
      }),
    }),
  });
