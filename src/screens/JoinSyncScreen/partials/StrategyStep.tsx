import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@components/atoms/Icon';
import {IntroCard} from '@components/molecules/IntroCard';
import {ListCard} from '@components/molecules/ListCard';
import {Notice} from '@components/molecules/Notice';
import {OptionRow} from '@components/molecules/OptionRow';
import {ConfirmDialog} from '@components/organisms/ConfirmDialog';
import {ScrollContent} from '@components/templates/ScrollContent';
import type {JoinPreview, JoinStrategy} from '@domain/sync/joinPreview';

import {JoinButton} from './JoinButton';

const STRATEGY_OPTIONS = [
  {value: 'keepBoth', icon: 'call-merge', tint: 'teal'},
  {value: 'useSynced', icon: 'cloud-download-outline', tint: 'indigo'},
] as const;

interface StrategyStepProps {
  preview: JoinPreview;
  isBusy: boolean;
  onSubmit(strategy: JoinStrategy): void;
}

function toNameValues(names: string[], t: TFunction) {
  const quotedNames = names.map(name => t('sync.choice.quotedName', {name}));
  return {count: names.length, names: quotedNames.join(', ')};
}

function RadioIcon({isSelected}: {isSelected: boolean}) {
  return isSelected ? (
    <Icon name="radiobox-marked" color="link" />
  ) : (
    <Icon name="radiobox-blank" color="textSecondary" />
  );
}

export function StrategyStep({preview, isBusy, onSubmit}: StrategyStepProps) {
  const {t} = useTranslation();
  const [strategy, setStrategy] = useState<JoinStrategy>('keepBoth');
  const [isConfirming, setIsConfirming] = useState(false);
  const duplicateNames = strategy === 'keepBoth' ? preview.duplicateNames : [];
  const deletedNames = preview.deletedNames[strategy];
  const deletionMessage =
    deletedNames.length > 0
      ? t(`sync.choice.${strategy}.deletion`, toNameValues(deletedNames, t))
      : t('sync.choice.unsyncedDeletion');
  const isDestructive = strategy === 'useSynced' || deletedNames.length > 0;

  function submitStrategy() {
    setIsConfirming(false);
    onSubmit(strategy);
  }

  return (
    <ScrollContent
      footer={
        <JoinButton
          label={t('common.continue')}
          isBusy={isBusy}
          onPress={isDestructive ? () => setIsConfirming(true) : submitStrategy}
        />
      }>
      <IntroCard
        icon="devices"
        label={t('sync.choice.introLabel')}
        title={t('sync.choice.introTitle')}
        message={t('sync.choice.introMessage', {
          count: preview.localContainerCount,
          syncedCount: preview.syncedContainerCount,
        })}
      />
      <View role="radiogroup" aria-label={t('sync.choice.introTitle')}>
        <ListCard>
          {STRATEGY_OPTIONS.map(({value, icon, tint}) => (
            <OptionRow
              key={value}
              icon={icon}
              tint={tint}
              title={t(`sync.choice.${value}.title`)}
              subtitle={t(`sync.choice.${value}.hint`)}
              isSelected={value === strategy}
              accessory={<RadioIcon isSelected={value === strategy} />}
              disabled={isBusy}
              onPress={() => setStrategy(value)}
            />
          ))}
        </ListCard>
      </View>
      {duplicateNames.length > 0 && (
        <Notice
          tone="warning"
          icon="content-copy"
          message={t('sync.choice.duplicates', toNameValues(duplicateNames, t))}
        />
      )}
      {isDestructive && (
        <Notice tone="negative" icon="trash-can-outline" message={deletionMessage} />
      )}
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="trash-can-outline"
          title={t('sync.choice.confirmTitle')}
          message={deletionMessage}
          confirmLabel={t('common.delete')}
          onConfirm={submitStrategy}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScrollContent>
  );
}
