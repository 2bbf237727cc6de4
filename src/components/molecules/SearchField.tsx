import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Icon} from '../atoms/Icon';
import {IconButton} from '../atoms/IconButton';
import {TextField, type TextFieldProps} from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      prefix={<Icon name="magnify" size={22} color="textSecondary" />}
      suffix={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            color="textSecondary"
            style={styles.clearButton}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: {marginRight: -12},
});
