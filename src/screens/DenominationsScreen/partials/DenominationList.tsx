import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '@components/molecules/ListCard';
import {Section} from '@components/molecules/Section';
import type {DenominationListItem, FaceValue} from '@domain/ledger/denomination';

import {DenominationToggleRow} from './DenominationToggleRow';
import {RemoveDenominationDialog} from './RemoveDenominationDialog';

interface DenominationListProps {
  denominations: DenominationListItem[];
  onVisibilityChange(faceValue: FaceValue, isVisible: boolean): void;
}

export function DenominationList({denominations, onVisibilityChange}: DenominationListProps) {
  const {t} = useTranslation();
  const [faceValueToRemove, setFaceValueToRemove] = useState<FaceValue | null>(null);
  const kinds = [...new Set(denominations.map(denomination => denomination.kind))];

  return (
    <>
      {kinds.map(kind => (
        <Section key={kind} title={t(`common.kinds.${kind}`)}>
          <ListCard>
            {denominations
              .filter(denomination => denomination.kind === kind)
              .map(denomination => (
                <DenominationToggleRow
                  key={denomination.id}
                  denomination={denomination}
                  onVisibilityChange={isVisible => onVisibilityChange(denomination, isVisible)}
                  onRemove={() => setFaceValueToRemove(denomination)}
                />
              ))}
          </ListCard>
        </Section>
      ))}
      {faceValueToRemove && (
        <RemoveDenominationDialog
          faceValue={faceValueToRemove}
          onClose={() => setFaceValueToRemove(null)}
        />
      )}
    </>
  );
}
