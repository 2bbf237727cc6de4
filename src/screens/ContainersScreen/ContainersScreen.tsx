import {useTranslation} from 'react-i18next';

import {HideAmountsButton} from '@components/molecules/HideAmountsButton';
import {QueryContent} from '@components/templates/QueryContent';
import {TabScreen} from '@components/templates/TabScreen';
import {useUpdateSettings} from '@hooks/useSettings';

import {ContainerList} from './partials/ContainerList';
import {FirstRun} from './partials/FirstRun';
import {SyncStatusLine} from './partials/SyncStatusLine';
import {useContainersScreen} from './useContainersScreen';

export function ContainersScreen() {
  const {t} = useTranslation();
  const updateSettings = useUpdateSettings();
  const {containersQuery, moveContainer} = useContainersScreen();
  const hasContainers = Boolean(containersQuery.data?.length);

  return (
    <TabScreen
      title={t('common.tabs.Containers')}
      subtitle={<SyncStatusLine />}
      actions={
        hasContainers && (
          <HideAmountsButton onChange={areAmountsHidden => updateSettings({areAmountsHidden})} />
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
