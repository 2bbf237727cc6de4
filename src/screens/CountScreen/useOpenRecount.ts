import {useNavigation} from '@react-navigation/native';

import type {ScreenProps} from '@navigation/types';

/** The recount opens above this screen, whose draft is there again afterwards. */
export function useOpenRecount() {
  const navigation = useNavigation<ScreenProps<'Count'>['navigation']>();
  return (containerId: string, currencyCode: string | undefined) =>
    navigation.push('Count', {containerId, type: 'recount', currencyCode});
}
