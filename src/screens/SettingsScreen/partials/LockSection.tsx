import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {Section} from '@components/molecules/Section';
import {useSettings} from '@hooks/useSettings';

export function LockSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {lockMode} = useSettings();
  return (
    <Section title={t('lock.section')}>
      <ListCard>
        <ListRow
          icon="lock-outline"
          title={t('lock.lockMode')}
          value={t(`lock.modes.${lockMode}.name`)}
          onPress={() => navigation.navigate('LockMode')}
        />
        <ListRow
          icon="dialpad"
          title={t(lockMode === 'pin' ? 'lock.changePin' : 'lock.setPin')}
          subtitle={lockMode === 'biometric' ? t('lock.replacesBiometrics') : undefined}
          onPress={() => navigation.navigate('ChangeLock', {targetMode: 'pin'})}
        />
      </ListCard>
    </Section>
  );
}
