import {Dimensions, StyleSheet, Text, TextInput, type TextProps} from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): unknown;
}

/** A CSS variable carries the scale, so that nested text inherits its parent's limit. */
function getScaledStyle(props: TextProps, fontScale: number) {
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style) ?? {};
  const maxFontScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  return {
    ...(maxFontScale && {'--font-scale': String(Math.min(fontScale, maxFontScale))}),
    ...(fontSize && {fontSize: `calc(${fontSize}px * var(--font-scale, ${fontScale}))`}),
    ...(lineHeight && {lineHeight: `calc(${lineHeight}px * var(--font-scale, ${fontScale}))`}),
  } as TextProps['style'];
}

/** Imitates the system's text size setting, which react-native-web does not implement. */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({window}) => Object.assign(window, {fontScale}));
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const {render} = component;
    component.render = (props, ref) =>
      render({...props, style: [props.style, getScaledStyle(props, fontScale)]}, ref);
  }
}
