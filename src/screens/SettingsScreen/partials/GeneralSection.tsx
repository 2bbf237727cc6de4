import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {Section} from '@components/molecules/Section';
import type {Settings} from '@domain/settings';
import {useSettings, useUpdateSettings} from '@hooks/useSettings';

import {ChoiceRow} from './ChoiceRow';

// Never translated, so that a user can find their language from any other one.
const LANGUAGE_OPTIONS = [
  {value: 'en', title: 'English'},
  {value: 'es', title: 'Español'},
] as const;

const APPEARANCE_OPTIONS = [
  {value: 'system', icon: 'cellphone'},
  {value: 'light', icon: 'white-balance-sunny'},
  {value: 'dark', icon: 'weather-night'},
] as const;

export function GeneralSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Section title={t('settings.general')}>
      <ListCard>
        <ListRow
          title={t('settings.denominations.title')}
          icon="cash-multiple"
          tint="amber"
          onPress={() => navigation.navigate('Denominations')}
        />
        <ChoiceRow
          title={t('settings.appearance.title')}
          icon="theme-light-dark"
          options={APPEARANCE_OPTIONS.map(option => ({
            ...option,
            title: t(`settings.appearance.${option.value}`),
          }))}
          selectedValue={settings.appearance}
          onSelect={appearance => updateSettings({appearance})}
        />
        <ChoiceRow<Settings['language']>
          title={t('settings.language.title')}
          icon="translate"
          options={[{value: 'system', title: t('settings.language.system')}, ...LANGUAGE_OPTIONS]}
          selectedValue={settings.language}
          onSelect={language => updateSettings({language})}
        />
        <ListRow
          title={t('settings.about.title')}
          icon="information-outline"
          tint="amber"
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Section>
  );
}
