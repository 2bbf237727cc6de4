import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';

import {Button} from '@components/atoms/Button';
import {ActionBar} from '@components/organisms/ActionBar';
import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {useBottomInset} from '@components/useBottomInset';
import {type DraftSide, hasEnteredQuantities, isMovementType} from '@domain/count/draft';
import {findSaveBlocker} from '@domain/count/saveBlocker';
import {useFormatter} from '@i18n/FormatterContext';
import {SPACING, useIsLargeText} from '@theme';

import {useCountContext, useDraftSelector} from '../CountContext';
import {getFooterSummary} from '../footerSummary';
import {useDraftExit} from '../useDraftExit';
import {type FieldFocus, NOTE_FIELD_ID} from '../useFieldFocus';
import {FooterCaption} from './FooterCaption';
import {FooterChips} from './FooterChips';
import {KeyboardToolbar} from './KeyboardToolbar';
import {RunningAmount} from './RunningAmount';
import {SaveButton} from './SaveButton';

const KEYBOARD_PADDING = 8;

interface CountFooterProps {
  /** A hidden footer still asks before the draft is discarded. */
  isHidden: boolean;
  side: DraftSide;
  fieldFocus: FieldFocus;
  onSideChange(side: DraftSide): void;
}

export function CountFooter({isHidden, side, fieldFocus, onSideChange}: CountFooterProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const bottomInset = useBottomInset();
  const isStacked = useIsLargeText();
  const {records} = useCountContext();
  const draft = useDraftSelector(currentDraft => currentDraft);
  const {discardPrompt, exitScreen} = useDraftExit(draft, side, onSideChange);

  const blocker = findSaveBlocker(draft, records);
  const summary = getFooterSummary({draft, side, blocker, records, t, formatter});
  const hasQuantities = hasEnteredQuantities(draft);
  const isMovementStep = side === 'quantities' && isMovementType(draft.type);
  const isEditing = fieldFocus.focusedFieldId !== null;
  const openSecondStep = () => onSideChange('returnedQuantities');
  const caption = <FooterCaption draft={draft} summary={summary} blocker={blocker} />;
  const discardDialog = discardPrompt && (
    <DiscardDialog title={t('count.discardTitle')} {...discardPrompt} />
  );

  if (isHidden) {
    return <View style={{height: bottomInset}}>{discardDialog}</View>;
  }
  return (
    <KeyboardStickyView offset={{opened: bottomInset - KEYBOARD_PADDING}}>
      <ActionBar
        role="group"
        aria-label={t('count.footer.title')}
        style={[styles.bar, isEditing && styles.barOnKeyboard]}>
        {isEditing ? (
          <KeyboardToolbar draft={draft} summary={summary} fieldFocus={fieldFocus} />
        ) : (
          <>
            <FooterChips
              draft={draft}
              onEditNote={() => fieldFocus.registry.focusField(NOTE_FIELD_ID)}
              onOpenChange={isMovementStep && hasQuantities ? openSecondStep : undefined}
            />
            <View style={[styles.main, !isStacked && styles.sideBySide]}>
              <View style={!isStacked && styles.amount}>
                <RunningAmount draft={draft} summary={summary} isEditable={isMovementStep} />
                {isStacked && caption}
              </View>
              <View style={styles.mainButton}>
                {draft.type === 'exchange' && side === 'quantities' ? (
                  <Button
                    variant="accent"
                    label={t('common.continue')}
                    disabled={!hasQuantities}
                    onPress={openSecondStep}
                  />
                ) : (
                  <SaveButton draft={draft} disabled={blocker !== null} onSaved={exitScreen} />
                )}
              </View>
            </View>
            {!isStacked && caption}
          </>
        )}
      </ActionBar>
      {discardDialog}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: 20},
  barOnKeyboard: {paddingTop: KEYBOARD_PADDING, paddingHorizontal: SPACING.gap},
  main: {gap: 8, marginTop: 10},
  sideBySide: {flexDirection: 'row', alignItems: 'center'},
  amount: {flex: 1},
  mainButton: {minWidth: '33%'},
});
