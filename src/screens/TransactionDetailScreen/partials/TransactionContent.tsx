import {useTranslation} from 'react-i18next';

import {DenominationRow} from '@components/molecules/DenominationRow';
import {ListCard} from '@components/molecules/ListCard';
import {Section} from '@components/molecules/Section';
import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {ScrollContent} from '@components/templates/ScrollContent';
import {getBreakdownSections} from '@domain/history/breakdown';
import type {TransactionDetail} from '@domain/history/history';
import type {ContainerSummary} from '@domain/ledger/container';
import {useIsLargeText} from '@theme';

import {useNoteEditor} from '../useNoteEditor';
import {NoteActions, NoteSection} from './NoteSection';
import {TransactionActions} from './TransactionActions';
import {TransactionSummary} from './TransactionSummary';

interface TransactionContentProps {
  transaction: TransactionDetail;
  containers: ContainerSummary[];
}

export function TransactionContent({transaction, containers}: TransactionContentProps) {
  const {t} = useTranslation();
  const noteEditor = useNoteEditor(transaction);
  const isEditingNote = noteEditor.draftNote !== null;
  // With large text, pinned actions would cover half of a small screen.
  const areActionsPinned = !useIsLargeText();
  const actions = <TransactionActions transaction={transaction} containers={containers} />;

  return (
    <>
      <ScrollContent
        footer={isEditingNote ? <NoteActions editor={noteEditor} /> : areActionsPinned && actions}>
        <TransactionSummary transaction={transaction} containers={containers} />
        {getBreakdownSections(transaction.type, transaction.lines).map(({name, lines}) => (
          <Section key={name} title={t(`history.breakdown.${name}`)}>
            <ListCard>
              {lines.map(line => (
                <DenominationRow
                  key={line.denominationId}
                  denomination={line}
                  quantity={line.quantity}
                />
              ))}
            </ListCard>
          </Section>
        ))}
        <NoteSection note={transaction.note} editor={noteEditor} />
        {!isEditingNote && !areActionsPinned && actions}
      </ScrollContent>
      {noteEditor.discardPrompt && <DiscardDialog {...noteEditor.discardPrompt} />}
    </>
  );
}
