import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {normalizeSearchText} from '@domain/searchText';

import {TextField} from '../molecules/TextField';
import {ConfirmDialog, type ConfirmDialogProps} from './ConfirmDialog';

/** Confirms an irreversible action only after the user types `confirmationWord`, in any case. */
export function TypedConfirmDialog({
  confirmationWord,
  children,
  ...dialogProps
}: ConfirmDialogProps & {confirmationWord: string}) {
  const {t} = useTranslation();
  const [typedText, setTypedText] = useState('');
  const isMatch = normalizeSearchText(typedText) === normalizeSearchText(confirmationWord);
  return (
    <ConfirmDialog isDestructive isConfirmDisabled={!isMatch} {...dialogProps}>
      {children}
      <TextField
        variant="muted"
        label={t('common.typeToConfirm', {word: confirmationWord})}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
      />
    </ConfirmDialog>
  );
}
