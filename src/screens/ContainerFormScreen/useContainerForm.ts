import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions} from '@react-navigation/native';
import {useForm} from 'react-hook-form';

import type {ContainerInput, ContainerSummary} from '@domain/ledger/container';
import {getDefaultCurrencyCode} from '@domain/money/currencyCatalog';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useErrorToast} from '@hooks/useErrorToast';
import {useFormatter} from '@i18n/FormatterContext';
import type {ContainerFormParams} from '@navigation/routes/containerRoutes';
import {usePlatform} from '@platform/PlatformContext';
import {
  useCreateContainerMutation,
  useUpdateContainerMutation,
} from '@store/endpoints/containerEndpoints';

import {createContainerFormSchema} from './containerFormSchema';
import {getNewFormValues, toFormValues} from './mappers';

export function useContainerForm(
  {containerId, transferCurrencyCode}: ContainerFormParams,
  containers: ContainerSummary[],
) {
  const showError = useErrorToast();
  const {locale} = useFormatter();
  const {deviceLocale} = usePlatform();
  const [createContainer] = useCreateContainerMutation();
  const [updateContainer] = useUpdateContainerMutation();

  const container = containers.find(({id}) => id === containerId);
  const otherNames = containers.filter(({id}) => id !== containerId).map(({name}) => name);
  const defaultCurrencyCode = getDefaultCurrencyCode(deviceLocale.getCurrencyCodes());
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(createContainerFormSchema(otherNames, locale)),
    defaultValues: container
      ? toFormValues(container, locale)
      : getNewFormValues(containers, transferCurrencyCode ?? defaultCurrencyCode),
  });
  const {discardPrompt, leaveScreen} = useDiscardGuard(formState.isDirty);

  async function saveContainer(input: ContainerInput) {
    try {
      if (containerId === undefined) {
        const {id} = await createContainer(input).unwrap();
        leaveScreen(
          transferCurrencyCode === undefined
            ? StackActions.replace('ContainerDetail', {containerId: id})
            : StackActions.pop(),
        );
      } else {
        await updateContainer({containerId, input}).unwrap();
        leaveScreen();
      }
    } catch (error) {
      showError(error);
    }
  }

  return {
    container,
    control,
    discardPrompt,
    suggestedCurrencyCodes: [defaultCurrencyCode, ...containers.map(other => other.currencyCode)],
    isSaving: formState.isSubmitting,
    submitForm: handleSubmit(saveContainer),
    returnToContainers: () => leaveScreen(StackActions.popToTop()),
  };
}
