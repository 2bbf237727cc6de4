import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {ScrollContent} from '@components/templates/ScrollContent';
import {StackScreen} from '@components/templates/StackScreen';
import type {ScreenProps} from '@navigation/types';
import {useIsLargeText} from '@theme';

import {SyncIllustration} from './partials/SyncIllustration';

export function SyncIntroScreen({navigation}: ScreenProps<'SyncIntro'>) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <StackScreen title={t('sync.toggle')} onBack={navigation.goBack}>
      <ScrollContent>
        <View style={[styles.introduction, !isLargeText && styles.padded]}>
          {!isLargeText && (
            <View aria-hidden style={styles.illustration}>
              <SyncIllustration />
            </View>
          )}
          <AppText role="heading" variant="title" align="center">
            {t('sync.intro.title')}
          </AppText>
          <AppText variant={isLargeText ? 'caption' : 'body'} color="textSecondary" align="center">
            {t('sync.intro.message')}
          </AppText>
        </View>
        <ListCard>
          <ListRow
            icon="cloud-upload-outline"
            tint="teal"
            title={t('sync.start.title')}
            subtitle={t('sync.intro.startHint')}
            onPress={() => navigation.replace('StartSync')}
          />
          <ListRow
            icon="key-outline"
            title={t('sync.join.title')}
            subtitle={t('sync.intro.joinHint')}
            onPress={() => navigation.replace('JoinSync')}
          />
        </ListCard>
        <Notice tone="positive" icon="shield-lock-outline" message={t('sync.intro.encryption')} />
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: {gap: 8},
  padded: {paddingHorizontal: 12, paddingVertical: 16},
  illustration: {alignItems: 'center', marginBottom: 12},
});
