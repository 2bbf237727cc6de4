import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {StackScreen} from '@components/templates/StackScreen';
import {refreshSuggestion} from '@domain/count/amountEntry';
import {type DraftSide, isMovementType} from '@domain/count/draft';

import {useCountContext, useDraftSelector, useEditDraft} from '../CountContext';
import {useEmptyState} from '../useEmptyState';
import {useFieldFocus} from '../useFieldFocus';
import {ContainerPickers} from './ContainerPickers';
import {CountBody} from './CountBody';
import {NoCashState, NoTargetState} from './CountEmptyStates';
import {CountFooter} from './CountFooter';
import {TypeSelector} from './TypeSelector';

export function CountEditor() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {records} = useCountContext();
  const editDraft = useEditDraft();
  const type = useDraftSelector(draft => draft.type);
  const [side, setSide] = useState<DraftSide>('quantities');
  const fieldFocus = useFieldFocus(records.denominations);
  const emptyState = useEmptyState(side);
  const isFirstStep = side === 'quantities';

  useEffect(() => {
    editDraft(refreshSuggestion);
  }, [editDraft, records, type]);

  function changeSide(nextSide: DraftSide) {
    fieldFocus.finishEditing();
    setSide(nextSide);
  }

  function getTitle() {
    if (type === 'recount') {
      return t('count.recount.title', {name: records.container.name});
    }
    if (!isFirstStep) {
      return t(`count.change.title.${type}`);
    }
    return type === 'exchange' ? t('containers.actions.exchange') : <ContainerPickers />;
  }

  return (
    <StackScreen
      title={getTitle()}
      backKind={isFirstStep ? 'cancel' : 'back'}
      onBack={isFirstStep ? navigation.goBack : () => changeSide('quantities')}>
      {isFirstStep && isMovementType(type) && (
        <TypeSelector type={type} onChange={fieldFocus.finishEditing} />
      )}
      {emptyState?.reason === 'noTarget' && <NoTargetState />}
      {emptyState?.reason === 'noCash' && (
        <NoCashState side={side} containerName={emptyState.containerName} />
      )}
      {emptyState === null && (
        <CountBody key={side} side={side} fieldRegistry={fieldFocus.registry} />
      )}
      <CountFooter
        isHidden={emptyState !== null}
        side={side}
        fieldFocus={fieldFocus}
        onSideChange={changeSide}
      />
    </StackScreen>
  );
}
