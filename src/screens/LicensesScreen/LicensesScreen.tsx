import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import licenses from '@assets/licenses.generated.json';
import {Divider} from '@components/atoms/Divider';
import {ListRow} from '@components/molecules/ListRow';
import {StackScreen} from '@components/templates/StackScreen';
import type {ScreenProps} from '@navigation/types';
import {createStylesHook, RADIUS, SPACING} from '@theme';

export function LicensesScreen({navigation}: ScreenProps<'Licenses'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <StackScreen title={t('settings.licenses.title')} onBack={navigation.goBack}>
      <FlatList
        data={licenses.packages}
        keyExtractor={item => item.name}
        initialNumToRender={16}
        style={styles.list}
        contentContainerStyle={[styles.content, {paddingBottom: insets.bottom}]}
        ItemSeparatorComponent={Divider}
        renderItem={({item}) => (
          <ListRow
            title={item.name}
            subtitle={item.licenseId}
            onPress={() => navigation.navigate('LicenseDetail', {packageName: item.name})}
          />
        )}
      />
    </StackScreen>
  );
}

const useStyles = createStylesHook(colors => ({
  list: {
    marginHorizontal: SPACING.gutter,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  content: {paddingHorizontal: SPACING.gutter, paddingTop: 4},
}));
