import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Divider} from '@components/atoms/Divider';
import {useFormatter} from '@i18n/FormatterContext';
import {createStylesHook, RADIUS, SPACING} from '@theme';

import type {HistoryListItem} from '../mappers';

/** One row's part of a day's card. A day can have more rows than should be mounted at once. */
export function DayCardSegment({item, children}: {item: HistoryListItem; children: ReactNode}) {
  const styles = useStyles();
  const {formatRelativeDay} = useFormatter();
  const {entry, isFirstOfDay, isLastOfDay} = item;
  return (
    <>
      {isFirstOfDay && (
        <AppText role="heading" variant="overline" color="textSecondary" style={styles.heading}>
          {formatRelativeDay(entry.occurredAt)}
        </AppText>
      )}
      <View style={[styles.segment, isFirstOfDay && styles.first, isLastOfDay && styles.last]}>
        {children}
        {!isLastOfDay && <Divider />}
      </View>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  heading: {paddingHorizontal: 6, paddingVertical: 8},
  segment: {paddingHorizontal: SPACING.gutter, backgroundColor: colors.surface},
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {
    marginBottom: 8,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
