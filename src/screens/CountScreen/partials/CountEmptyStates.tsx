import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import type {DraftSide} from '@domain/count/draft';
import {setType} from '@domain/count/draftEdits';

import {useDraftSelector, useEditDraft} from '../CountContext';

export function NoTargetState() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const currencyCode = useDraftSelector(draft => draft.currencyCode);
  return (
    <EmptyState
      icon="swap-horizontal"
      tint="indigo"
      title={t('count.noTarget.title', {currencyCode})}
      message={t('count.noTarget.message')}>
      <Button
        icon="plus"
        label={t('containers.new')}
        onPress={() => navigation.navigate('ContainerForm', {transferCurrencyCode: currencyCode})}
      />
    </EmptyState>
  );
}

export function NoCashState({side, containerName}: {side: DraftSide; containerName: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const editDraft = useEditDraft();
  return (
    <EmptyState
      icon="cash-off"
      tint="amber"
      title={t(`count.noCash.${side}.title`)}
      message={t(`count.noCash.${side}.message`, {name: containerName})}>
      <Button
        label={t(`count.noCash.${side}.action`)}
        onPress={() =>
          side === 'quantities' ? editDraft(draft => setType(draft, 'add')) : navigation.goBack()
        }
      />
    </EmptyState>
  );
}
