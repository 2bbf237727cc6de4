import {useTranslation} from 'react-i18next';

import {TAB_CONTENT_BOTTOM_PADDING, TabScreen} from '@components/templates/TabScreen';

import {HistoryActions} from './partials/HistoryActions';
import {HistoryContent} from './partials/HistoryContent';
import {useHistoryScreen} from './useHistoryScreen';

export function HistoryScreen() {
  const {t} = useTranslation();
  const history = useHistoryScreen(null);
  return (
    <TabScreen
      title={t('common.tabs.History')}
      actions={<HistoryActions history={history} backgroundColor="surface" />}>
      <HistoryContent history={history} bottomPadding={TAB_CONTENT_BOTTOM_PADDING} />
    </TabScreen>
  );
}
