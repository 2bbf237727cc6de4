import {type ReactNode, useEffect} from 'react';
import {Platform, StyleSheet, View, type ViewStyle} from 'react-native';

import {AppLockedContext} from '@components/LockContext';
import type {LockMode} from '@domain/settings';
import {LockScreen} from '@screens/LockScreen/LockScreen';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {sessionAuthenticated} from '@store/slices/lockSlice';

/** While locked, `children` are unreachable but stay mounted, so a count or an import resumes. */
export function LockGate({lockMode, children}: {lockMode: LockMode; children: ReactNode}) {
  const dispatch = useAppDispatch();
  const {sessionId, isAuthenticated} = useAppSelector(state => state.lock);
  const isLocked = lockMode !== 'none' && !isAuthenticated;

  // Setting a first lock must not lock the session in which it is set.
  useEffect(() => {
    if (lockMode === 'none') {
      dispatch(sessionAuthenticated(sessionId));
    }
  }, [dispatch, lockMode, sessionId]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.lockedContent]}>
        <AppLockedContext value={isLocked}>{children}</AppLockedContext>
      </View>
      {isLocked && (
        <View key={sessionId} style={StyleSheet.absoluteFill}>
          <LockScreen
            lockMode={lockMode}
            onUnlock={() => dispatch(sessionAuthenticated(sessionId))}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  lockedContent: Platform.select<ViewStyle>({
    // `display: 'none'` would destroy the navigator's native views.
    ios: {opacity: 0, pointerEvents: 'none'},
    // A transparent view would still take the focus of a hardware keyboard.
    default: {display: 'none'},
  }),
});
