import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import {TextButton} from '@components/atoms/TextButton';
import {TAB_CONTENT_BOTTOM_PADDING} from '@components/templates/TabScreen';
import {type ContainerSummary, getCombinedTotals} from '@domain/ledger/container';
import {createStylesHook, RADIUS, SPACING} from '@theme';

import {useListEndVisibility} from '../useListEndVisibility';
import {BackupNotices} from './BackupNotices';
import {CombinedTotalCard, CompactCombinedTotal} from './CombinedTotal';
import {ContainerRow} from './ContainerRow';
import {DraftNotice} from './DraftNotice';
import {SyncNotices} from './SyncNotices';

// The list's default opacity makes a dragged row look disabled.
const CELL_ANIMATIONS = {opacity: 1};

interface ContainerListProps {
  containers: ContainerSummary[];
  onMove(fromIndex: number, toIndex: number): void;
}

function ContainerListContent({containers, onMove}: ContainerListProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {isEndVisible, listProps, onEndLayout} = useListEndVisibility();
  const totals = getCombinedTotals(containers);

  return (
    <View style={styles.container}>
      <ReorderableList
        data={containers}
        keyExtractor={container => container.id}
        contentContainerStyle={styles.content}
        shouldUpdateActiveItem
        cellAnimations={CELL_ANIMATIONS}
        ListHeaderComponent={
          <View style={styles.notices}>
            <DraftNotice />
            <SyncNotices />
            <BackupNotices />
            {/* Adds one gap after the last notice, and none when there is no notice. */}
            <View />
          </View>
        }
        renderItem={({item, index}) => (
          <ContainerRow
            container={item}
            index={index}
            rowCount={containers.length}
            onMove={onMove}
          />
        )}
        ListFooterComponent={
          <>
            <View style={styles.lastRow}>
              <TextButton
                icon="plus"
                label={t('containers.new')}
                onPress={() => navigation.navigate('ContainerForm', {})}
              />
            </View>
            <View onLayout={onEndLayout}>
              <CombinedTotalCard totals={totals} />
            </View>
          </>
        }
        onReorder={({from, to}) => onMove(from, to)}
        {...listProps}
      />
      {!isEndVisible && <CompactCombinedTotal totals={totals} />}
    </View>
  );
}

export const ContainerList = memo(ContainerListContent);

const useStyles = createStylesHook(colors => ({
  container: {flex: 1},
  content: {paddingHorizontal: SPACING.gutter, paddingBottom: TAB_CONTENT_BOTTOM_PADDING},
  notices: {gap: SPACING.gap},
  lastRow: {
    marginBottom: SPACING.gap,
    paddingVertical: 3,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
