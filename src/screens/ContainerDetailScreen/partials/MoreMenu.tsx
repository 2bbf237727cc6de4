import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@components/atoms/IconButton';
import {ActionSheet} from '@components/organisms/ActionSheet';
import {TYPE_TILES} from '@components/typeTiles';
import {type ContainerDetail, isContainerEmpty} from '@domain/ledger/container';

import {ContainerCountSheet} from './ContainerCountSheet';

export function MoreMenu({container}: {container: ContainerDetail}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'countSheet' | null>(null);
  const containerId = container.id;

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={container.name}
          actions={[
            {
              ...TYPE_TILES.recount,
              title: t('containers.actions.recount'),
              subtitle: t('containers.actions.recountHint'),
              onPress: () => navigation.navigate('Count', {containerId, type: 'recount'}),
            },
            {
              ...TYPE_TILES.exchange,
              title: t('containers.actions.exchange'),
              subtitle: t('containers.actions.exchangeHint'),
              disabled: container.totalMinor === 0,
              onPress: () => navigation.navigate('Count', {containerId, type: 'exchange'}),
            },
            {
              icon: 'tray-arrow-up',
              tint: 'green',
              title: t('containers.actions.share'),
              subtitle: t('containers.actions.shareHint'),
              disabled: isContainerEmpty(container),
              onPress: () => setOpenSheet('countSheet'),
            },
          ]}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'countSheet' && (
        <ContainerCountSheet container={container} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
