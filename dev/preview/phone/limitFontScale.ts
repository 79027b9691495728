import type {ReactNode} from 'react';
import {StyleSheet, Text, TextInput, type TextProps} from 'react-native';

/** The shape that `forwardRef` gives the Text and TextInput of react-native-web. */
interface ForwardRefText {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

/** They are strings, because react-native-web appends "px" to a number. */
function getFontVariables({maxFontSizeMultiplier, style}: TextProps): object {
  return {
    '--max-font-scale': maxFontSizeMultiplier?.toString(),
    '--font-size': StyleSheet.flatten([style]).fontSize?.toString(),
  };
}

/** react-native-web drops `maxFontSizeMultiplier`. This passes it to phone.css in a custom property. */
export function limitFontScale(): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefText[]) {
    const {render} = component;
    component.render = (props, ref) =>
      render({...props, style: [props.style, getFontVariables(props)]}, ref);
  }
}
