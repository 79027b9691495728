import type {ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';

/** The shape that `forwardRef` gives the Text of react-native-web. */
interface ForwardRefText {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

/** react-native-web drops `maxFontSizeMultiplier`. This passes it to phone.css as `--max-font-scale`. */
export function limitFontScale(): void {
  const webText = Text as unknown as ForwardRefText;
  const renderText = webText.render;
  webText.render = (props, ref) => {
    const limitStyle: object = {
      // react-native-web appends "px" to a number.
      '--max-font-scale': props.maxFontSizeMultiplier?.toString(),
    };
    return renderText({...props, style: [props.style, limitStyle]}, ref);
  };
}
