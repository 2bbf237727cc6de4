import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@components/atoms/AppText';
import {StackScreen} from '@components/templates/StackScreen';
import {getContainerName} from '@i18n/transactionText';
import type {ScreenProps} from '@navigation/types';
import {MAX_FONT_SCALE, SPACING} from '@theme';

import {HistoryActions} from './partials/HistoryActions';
import {HistoryContent} from './partials/HistoryContent';
import {useHistoryScreen} from './useHistoryScreen';

export function ContainerHistoryScreen({navigation, route}: ScreenProps<'ContainerHistory'>) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {containerId} = route.params;
  const history = useHistoryScreen(containerId);
  const containers = history.containersQuery.data;

  const title = (
    <>
      <AppText role="heading" variant="title">
        {t('common.tabs.History')}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {containers && getContainerName(containerId, containers, t)}
      </AppText>
    </>
  );

  return (
    <StackScreen
      title={title}
      actions={<HistoryActions history={history} />}
      onBack={navigation.goBack}>
      <HistoryContent history={history} bottomPadding={insets.bottom + SPACING.gutter} />
    </StackScreen>
  );
}
