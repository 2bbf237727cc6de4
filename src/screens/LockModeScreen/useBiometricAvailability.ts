import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import type {BiometricAvailability} from '@platform/DeviceAuthenticator';
import {usePlatform} from '@platform/PlatformContext';

/** Checks again on return from a prompt or from the system settings, which can both change it. */
export function useBiometricAvailability() {
  const {appLifecycle, deviceAuthenticator} = usePlatform();
  const [availability, setAvailability] = useState<BiometricAvailability | 'checking' | 'unknown'>(
    'checking',
  );

  useFocusEffect(
    useCallback(() => {
      function checkAvailability() {
        deviceAuthenticator
          .getBiometricAvailability()
          .then(setAvailability, () => setAvailability('unknown'));
      }

      checkAvailability();
      return appLifecycle.subscribe(state => {
        if (state === 'active') {
          checkAvailability();
        }
      });
    }, [appLifecycle, deviceAuthenticator]),
  );
  return availability;
}
