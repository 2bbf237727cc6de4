import {useEffect} from 'react';
import {BackHandler} from 'react-native';

/** Handles Android Back in place of the navigator. The latest subscription is called first. */
export function useAndroidBack(onBack: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
