import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {IconTile} from '@components/atoms/IconTile';
import {AmountField} from '@components/molecules/AmountField';
import {TextField} from '@components/molecules/TextField';
import {CurrencyField} from '@components/organisms/CurrencyField';
import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {ScrollContent} from '@components/templates/ScrollContent';
import type {ContainerSummary} from '@domain/ledger/container';
import {MAX_CONTAINER_NAME_LENGTH} from '@domain/ledger/containerName';
import {useTextFieldProps} from '@hooks/useTextFieldProps';
import type {ContainerFormParams} from '@navigation/routes/containerRoutes';

import {useContainerForm} from '../useContainerForm';
import {DeleteContainerButton} from './DeleteContainerButton';
import {IconAndColorPicker} from './IconAndColorPicker';

interface ContainerFormProps {
  params: ContainerFormParams;
  containers: ContainerSummary[];
}

export function ContainerForm({params, containers}: ContainerFormProps) {
  const {t} = useTranslation();
  const form = useContainerForm(params, containers);
  const {container, control} = form;
  const nameProps = useTextFieldProps(control, 'name');
  const goalProps = useTextFieldProps(control, 'goalText');
  const {field: currencyField} = useController({control, name: 'currencyCode'});
  const {field: iconField} = useController({control, name: 'icon'});
  const {field: colorField} = useController({control, name: 'color'});
  const isNew = params.containerId === undefined;

  return (
    <ScrollContent
      footer={
        <Button
          label={t(isNew ? 'containers.create' : 'common.save')}
          isBusy={form.isSaving}
          onPress={() => form.submitForm()}
        />
      }>
      <View style={styles.preview}>
        <IconTile icon={iconField.value} tint={colorField.value} size={76} />
      </View>
      <TextField
        label={t('containers.form.name')}
        placeholder={t('containers.form.namePlaceholder')}
        autoFocus={isNew}
        maxLength={MAX_CONTAINER_NAME_LENGTH}
        returnKeyType="done"
        suffix={
          <AppText variant="caption" color="textSecondary">
            {nameProps.value.length}/{MAX_CONTAINER_NAME_LENGTH}
          </AppText>
        }
        {...nameProps}
      />
      <CurrencyField
        currencyCode={currencyField.value}
        suggestedCodes={form.suggestedCurrencyCodes}
        lockMessage={container?.hasTransactions ? t('errors.currencyLocked') : undefined}
        onChange={currencyField.onChange}
      />
      <AmountField
        label={t('containers.form.goal')}
        placeholder={t('containers.form.goalPlaceholder')}
        currencyCode={currencyField.value}
        returnKeyType="done"
        {...goalProps}
      />
      <IconAndColorPicker
        icon={iconField.value}
        color={colorField.value}
        onIconChange={iconField.onChange}
        onColorChange={colorField.onChange}
      />
      {container && (
        <DeleteContainerButton container={container} onDeleted={form.returnToContainers} />
      )}
      {form.discardPrompt && <DiscardDialog {...form.discardPrompt} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  preview: {alignItems: 'center', paddingTop: 4},
});
