import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type AccessibilityActionEvent,
  AccessibilityInfo,
  Pressable,
  useWindowDimensions,
  View,
} from 'react-native';
import {useIsActive, useReorderableDrag} from 'react-native-reorderable-list';

import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {Divider} from '@components/atoms/Divider';
import {Icon} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {Touchable} from '@components/atoms/Touchable';
import {type ContainerSummary, listCurrencyTotals} from '@domain/ledger/container';
import {useGoalProgress} from '@hooks/useGoalProgress';
import {useFormatter} from '@i18n/FormatterContext';
import {createStylesHook, RADIUS, SHADOWS, SIZES, SPACING, useIsLargeText} from '@theme';

const HANDLE_WIDTH = 34;
// Allows 10 characters beside the name at 320 points. A longer amount goes below the name.
const WINDOW_WIDTH_PER_AMOUNT_CHARACTER = 32;

interface ContainerRowProps {
  container: ContainerSummary;
  index: number;
  rowCount: number;
  onMove(fromIndex: number, toIndex: number): void;
}

function ContainerRowContent({container, index, rowCount, onMove}: ContainerRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {describeAmount, formatAmount} = useFormatter();
  const isLargeText = useIsLargeText();
  const maxInlineLength = useWindowDimensions().width / WINDOW_WIDTH_PER_AMOUNT_CHARACTER;
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const goal = useGoalProgress(container);

  const amountText = formatAmount(container.totalMinor, container.currencyCode);
  const isInline = !isLargeText && amountText.length <= maxInlineLength;
  const totals = listCurrencyTotals(container);
  const status = container.hasShortfall ? t('containers.needsRecount') : goal?.label;
  const labelParts = [
    container.name,
    ...totals.map(total => describeAmount(total.totalMinor, total.currencyCode)),
    status,
  ];
  const moveActions = [
    {name: 'moveUp', label: t('containers.moveUp'), toIndex: index - 1},
    {name: 'moveDown', label: t('containers.moveDown'), toIndex: index + 1},
  ].filter(({toIndex}) => toIndex >= 0 && toIndex < rowCount);

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    const action = moveActions.find(({name}) => name === nativeEvent.actionName);
    if (action) {
      onMove(index, action.toIndex);
      AccessibilityInfo.announceForAccessibility(
        t('containers.moved', {position: action.toIndex + 1, rowCount}),
      );
    }
  }

  return (
    <View style={[styles.background, index === 0 && styles.firstRow, isDragged && styles.dragged]}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={moveActions}
        style={styles.row}
        onAccessibilityAction={handleAccessibilityAction}
        onLongPress={startDrag}
        onPress={() => navigation.navigate('ContainerDetail', {containerId: container.id})}>
        {!isLargeText && <IconTile icon={container.icon} tint={container.color} />}
        <View style={styles.content}>
          <View style={isInline && styles.columns}>
            <View style={styles.text}>
              <AppText weight="semibold">{container.name}</AppText>
              <AppText
                variant="caption"
                color={container.hasShortfall ? 'warning' : 'textSecondary'}>
                {[container.currencyCode, status].filter(Boolean).join(' · ')}
              </AppText>
            </View>
            <View style={isInline && styles.amounts}>
              {totals.map(({currencyCode, totalMinor}) => (
                <Amount
                  key={currencyCode}
                  amountMinor={totalMinor}
                  currencyCode={currencyCode}
                  size={18}
                  maxWidthFraction={isInline ? 0.4 : 0.55}
                />
              ))}
            </View>
          </View>
          {goal && <ProgressBar {...goal} />}
        </View>
      </Touchable>
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="drag-handle"
        style={styles.handle}
        onPressIn={startDrag}>
        <Icon name="drag-vertical" size={22} color="textSecondary" />
      </Pressable>
      <Divider style={styles.divider} />
    </View>
  );
}

export const ContainerRow = memo(ContainerRowContent);

const useStyles = createStylesHook(colors => ({
  background: {backgroundColor: colors.surface},
  firstRow: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  dragged: {borderRadius: RADIUS.card, boxShadow: SHADOWS.floating},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
    paddingLeft: SPACING.gutter,
    paddingRight: HANDLE_WIDTH,
  },
  content: {flex: 1, gap: 5},
  columns: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8},
  text: {flexShrink: 1},
  amounts: {alignItems: 'flex-end', maxWidth: '65%'},
  handle: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 7,
  },
  divider: {marginHorizontal: SPACING.gutter},
}));
