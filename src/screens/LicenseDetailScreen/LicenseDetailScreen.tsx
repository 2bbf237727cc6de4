import {StyleSheet} from 'react-native';

import licenses from '@assets/licenses.generated.json';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {ScrollContent} from '@components/templates/ScrollContent';
import {StackScreen} from '@components/templates/StackScreen';
import type {ScreenProps} from '@navigation/types';
import {SPACING} from '@theme';

export function LicenseDetailScreen({navigation, route}: ScreenProps<'LicenseDetail'>) {
  const {packageName} = route.params;
  const license = licenses.packages.find(({name}) => name === packageName);
  return (
    <StackScreen title={packageName} onBack={navigation.goBack}>
      <ScrollContent>
        {/* The screen has no other focusable element through which a keyboard could scroll. */}
        <Card tabIndex={0} style={styles.card}>
          {license?.paragraphIndexes.map((paragraphIndex, index) => (
            <AppText key={index} selectable variant="caption" accessibilityLanguage="en">
              {licenses.paragraphs[paragraphIndex]}
            </AppText>
          ))}
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.gap},
});
