import {useTranslation} from 'react-i18next';

import {TextField, type TextFieldProps} from './TextField';

export function ServerAddressField(props: Omit<TextFieldProps, 'label'>) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('sync.form.serverUrl')}
      hint={t('sync.form.serverUrlHint')}
      placeholder="sync.example.com"
      inputMode="url"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
