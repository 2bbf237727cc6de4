import {useTranslation} from 'react-i18next';

import {IconButton} from '@components/atoms/IconButton';
import {QueryContent} from '@components/templates/QueryContent';
import {TabScreen} from '@components/templates/TabScreen';

import {ContainerList} from './partials/ContainerList';
import {FirstRun} from './partials/FirstRun';
import {SyncStatusLine} from './partials/SyncStatusLine';
import {useContainersScreen} from './useContainersScreen';

export function ContainersScreen() {
  const {t} = useTranslation();
  const {containersQuery, areAmountsHidden, toggleAmounts, moveContainer} = useContainersScreen();
  const hasContainers = Boolean(containersQuery.data?.length);

  return (
    <TabScreen
      title={t('common.tabs.Containers')}
      subtitle={<SyncStatusLine />}
      actions={
        hasContainers && (
          <IconButton
            icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
            label={t(areAmountsHidden ? 'containers.showAmounts' : 'containers.hideAmounts')}
            backgroundColor="surface"
            onPress={toggleAmounts}
          />
        )
      }>
      <QueryContent query={containersQuery}>
        {containers =>
          hasContainers ? (
            <ContainerList containers={containers} onMove={moveContainer} />
          ) : (
            <FirstRun />
          )
        }
      </QueryContent>
    </TabScreen>
  );
}
