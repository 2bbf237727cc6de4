import {type ReactNode, useEffect, useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme, View} from 'react-native';

import {useSettings} from '@hooks/useSettings';
import {createDateFormatter} from '@i18n/createDateFormatter';
import {createI18n, resolveLanguage} from '@i18n/createI18n';
import {createMoneyFormatter} from '@i18n/createMoneyFormatter';
import {FormatterContext} from '@i18n/FormatterContext';
import {usePlatform} from '@platform/PlatformContext';
import {createStylesHook, ThemeContext} from '@theme';

function Background({children}: {children: ReactNode}) {
  const styles = useStyles();
  return <View style={styles.background}>{children}</View>;
}

/** Provides the theme, the language and the formatter that the settings and the device select. */
export function DisplayProvider({children}: {children: ReactNode}) {
  const platform = usePlatform();
  const {appearance, language: languageSetting, areAmountsHidden} = useSettings();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  useEffect(() => {
    platform.systemAppearance.setAppearance(appearance);
  }, [appearance, platform]);

  const languageTags = platform.deviceLocale.getLanguageTags();
  const language = resolveLanguage(languageSetting, languageTags);
  const locale = languageTags[0] ?? language;
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () => ({
      ...createMoneyFormatter(i18n.t, locale, areAmountsHidden),
      ...createDateFormatter(i18n.t, language, platform),
    }),
    [areAmountsHidden, i18n, language, locale, platform],
  );

  return (
    <ThemeContext value={colorScheme}>
      <I18nextProvider i18n={i18n}>
        <FormatterContext value={formatter}>
          <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
          <Background>{children}</Background>
        </FormatterContext>
      </I18nextProvider>
    </ThemeContext>
  );
}

const useStyles = createStylesHook(colors => ({
  background: {flex: 1, backgroundColor: colors.background},
}));
