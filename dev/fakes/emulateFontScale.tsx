import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

import type { TextComponents } from '@/components/ui/TextComponentsContext';

import { switchStore } from './switchStore';

type FontScaleProps = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/**
 * react-native-web has no font scale. This reports the `fontScale` switch through `Dimensions`,
 * and returns text components that apply it. A change of the switch reloads the page.
 */
export function emulateFontScale(): TextComponents {
  const { fontScale } = switchStore.getState();
  switchStore.subscribe((switches) => {
    if (switches.fontScale !== fontScale) location.reload();
  });
  if (fontScale === 1) return { Text, TextInput };

  // `Dimensions.set` throws in a browser, and each resize resets `fontScale` to 1.
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });

  return {
    Text: (props) => <Text {...props} style={scaleTextStyle(props, fontScale)} />,
    TextInput: (props) => <TextInput {...props} style={scaleTextStyle(props, fontScale)} />,
  };
}

function scaleTextStyle(
  { style, allowFontScaling = true, maxFontSizeMultiplier }: FontScaleProps,
  fontScale: number,
) {
  if (!allowFontScaling) return style;
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    {
      fontSize: fontSize && fontSize * multiplier,
      lineHeight: lineHeight && lineHeight * multiplier,
    },
  ];
}
