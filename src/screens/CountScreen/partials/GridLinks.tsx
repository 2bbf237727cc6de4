import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import {TextButton} from '@components/atoms/TextButton';
import {AddDenominationSheet} from '@components/organisms/AddDenominationSheet';
import {useAddDenominationMutation} from '@store/endpoints/denominationEndpoints';
import {SIZES} from '@theme';

import {useDraftSelector} from '../CountContext';

interface GridLinksProps {
  hasHidden: boolean;
  includesHidden: boolean;
  onToggleHidden(): void;
}

export function GridLinks({hasHidden, includesHidden, onToggleHidden}: GridLinksProps) {
  const {t} = useTranslation();
  const currencyCode = useDraftSelector(draft => draft.currencyCode);
  const [addDenomination] = useAddDenominationMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View>
      {hasHidden && (
        <TextButton
          isInline
          icon={includesHidden ? 'chevron-up' : 'chevron-down'}
          label={t(includesHidden ? 'count.hideUncommon' : 'count.showUncommon')}
          hitSlop={0}
          style={styles.link}
          onPress={onToggleHidden}
        />
      )}
      <TextButton
        isInline
        icon="plus"
        label={t('common.addDenomination.title')}
        hitSlop={0}
        style={styles.link}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
      />
      {isSheetOpen && (
        <AddDenominationSheet
          currencyCode={currencyCode}
          onSubmit={faceValue => addDenomination(faceValue).unwrap()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: {minHeight: SIZES.touchTarget, justifyContent: 'flex-start', paddingLeft: 8},
});
