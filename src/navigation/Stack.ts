import {createNativeStackNavigator} from '@react-navigation/native-stack';

import type {RootStackParamList} from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * For screens that collect input. They are not presented as native modals, which would cover the
 * lock screen and the toast.
 */
export const FORM_SCREEN_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
} as const;
