import {type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView, KeyboardStickyView} from 'react-native-keyboard-controller';

import {createStylesHook, SPACING} from '@theme';

import {useBottomInset} from '../useBottomInset';

// Leaves room for the rest of the focused field and its error message.
const FOCUSED_FIELD_MARGIN = 56;

interface ScrollContentProps {
  /** Stays at the bottom of the screen, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The scrolling body of a `StackScreen`. It keeps the focused field visible. */
export function ScrollContent({footer, children}: ScrollContentProps) {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = useBottomInset();
  const paddingBottom = footer ? SPACING.gap : bottomInset + SPACING.gap;

  return (
    <>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom}]}>
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{opened: bottomInset - SPACING.gap}}
          style={[styles.footer, {paddingBottom: bottomInset}]}>
          <View
            style={styles.footerContent}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  content: {gap: SPACING.gap, paddingHorizontal: SPACING.gutter},
  footer: {paddingHorizontal: SPACING.gutter, backgroundColor: colors.background},
  footerContent: {gap: 8, paddingTop: 8},
}));
