import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {HintText} from '@components/atoms/HintText';
import {HeroCard} from '@components/molecules/HeroCard';
import {ListCard} from '@components/molecules/ListCard';
import {Notice} from '@components/molecules/Notice';
import {OptionRow} from '@components/molecules/OptionRow';
import {ScrollContent} from '@components/templates/ScrollContent';
import {StackScreen} from '@components/templates/StackScreen';
import type {LockMode} from '@domain/settings';
import {useSettings} from '@hooks/useSettings';
import type {ScreenProps} from '@navigation/types';

import {useBiometricAvailability} from './useBiometricAvailability';

const OPTIONS = [
  {mode: 'biometric', icon: 'fingerprint', tint: 'indigo'},
  {mode: 'pin', icon: 'dialpad', tint: 'indigo'},
  {mode: 'none', icon: 'lock-open-variant-outline', tint: 'silver'},
] as const;

export function LockModeScreen({navigation}: ScreenProps<'LockMode'>) {
  const {t} = useTranslation();
  const {lockMode} = useSettings();
  const availability = useBiometricAvailability();
  const isBiometricUnavailable = availability !== 'available' && availability !== 'checking';
  const status = lockMode === 'none' ? 'off' : 'on';

  function selectMode(targetMode: LockMode) {
    if (targetMode !== lockMode) {
      navigation.navigate('ChangeLock', {targetMode});
    }
  }

  return (
    <StackScreen title={t('lock.lockMode')} onBack={navigation.goBack}>
      <ScrollContent>
        <HeroCard
          label={t(`lock.status.${status}.title`)}
          labelColor={status === 'on' ? 'accent' : 'onPrimaryWarning'}>
          <AppText color="onPrimary">{t(`lock.status.${status}.message`)}</AppText>
        </HeroCard>
        <View role="radiogroup" aria-label={t('lock.lockMode')}>
          <ListCard>
            {OPTIONS.map(({mode, icon, tint}) => (
              <OptionRow
                key={mode}
                icon={icon}
                tint={tint}
                title={t(`lock.modes.${mode}.name`)}
                subtitle={t(`lock.modes.${mode}.hint`)}
                isSelected={mode === lockMode}
                disabled={mode === 'biometric' && isBiometricUnavailable}
                onPress={() => selectMode(mode)}
              />
            ))}
          </ListCard>
        </View>
        {isBiometricUnavailable && (
          <Notice
            tone="warning"
            icon="fingerprint-off"
            title={t('lock.availability.title')}
            message={t(`lock.availability.${availability}`)}
          />
        )}
        <HintText>{t('lock.encryptionNote')}</HintText>
      </ScrollContent>
    </StackScreen>
  );
}
