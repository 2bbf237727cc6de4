import {View} from 'react-native';

import {createStylesHook, MAX_FONT_SCALE, SHADOWS, SIZES} from '@theme';

import {AppText} from './AppText';
import {Touchable} from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{top: TRACK_PADDING, bottom: TRACK_PADDING}}
            style={[styles.segment, isSelected && styles.selectedSegment]}
            onPress={() => onChange(option.value)}>
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: 14,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 11,
  },
  selectedSegment: {backgroundColor: colors.surfaceRaised, boxShadow: SHADOWS.segment},
}));
