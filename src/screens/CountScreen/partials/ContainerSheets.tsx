import {useTranslation} from 'react-i18next';

import {AppText} from '@components/atoms/AppText';
import {OptionSheet, type SheetOption} from '@components/organisms/OptionSheet';
import {listTransferTargets} from '@domain/count/countRecords';
import {hasEnteredQuantities} from '@domain/count/draft';
import {setContainer} from '@domain/count/draftEdits';
import {type ContainerSummary, getContainerById} from '@domain/ledger/container';
import {type Formatter, useFormatter} from '@i18n/FormatterContext';

import {useCountContext, useDraftSelector, useEditDraft} from '../CountContext';

function toOption(container: ContainerSummary, {formatAmount}: Formatter): SheetOption<string> {
  const {id, name, icon, color, currencyCode, totalMinor} = container;
  const subtitle = `${currencyCode} · ${formatAmount(totalMinor, currencyCode)}`;
  return {value: id, title: name, subtitle, icon, tint: color};
}

/** Once cash is entered, a container of another currency is disabled. */
export function SourceSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {containers} = useCountContext();
  const editDraft = useEditDraft();
  const {type, containerId, currencyCode} = useDraftSelector(draft => draft);
  const isCurrencyLocked = useDraftSelector(hasEnteredQuantities);
  const options = containers.map(container => ({
    ...toOption(container, formatter),
    disabled:
      isCurrencyLocked && container.id !== containerId && container.currencyCode !== currencyCode,
  }));

  return (
    <OptionSheet
      title={t(type === 'transfer' ? 'count.picker.sourceTitle' : 'count.picker.container')}
      options={options}
      selectedValue={containerId}
      onSelect={id => editDraft(draft => setContainer(draft, getContainerById(containers, id)))}
      onClose={onClose}>
      {options.some(option => option.disabled) && (
        <AppText variant="caption" color="textSecondary">
          {t('count.picker.currencyLocked', {currencyCode})}
        </AppText>
      )}
    </OptionSheet>
  );
}

export function TargetSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {containers, records} = useCountContext();
  const editDraft = useEditDraft();
  const targets = useDraftSelector(draft => listTransferTargets(draft, containers));
  return (
    <OptionSheet
      title={t('count.picker.targetTitle')}
      options={targets.map(container => toOption(container, formatter))}
      selectedValue={records.targetContainer?.id}
      onSelect={targetContainerId => editDraft(draft => ({...draft, targetContainerId}))}
      onClose={onClose}
    />
  );
}
