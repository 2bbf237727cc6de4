import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {IconButton} from '../atoms/IconButton';
import {TextField, type TextFieldProps} from './TextField';

/** A field for a passphrase or key, with a button that reveals the text. */
export function SecretField(props: TextFieldProps) {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      secureTextEntry={!isRevealed}
      suffix={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'common.hideText' : 'common.showText', {label: props.label})}
          color="textSecondary"
          style={styles.revealButton}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  revealButton: {marginRight: -12},
});
