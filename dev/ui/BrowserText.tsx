import type { ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  Text,
  TextInput,
  type TextInputProps,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { FONT_SCALE } from './fontScale';

function getScaledStyle(props: TextProps | TextInputProps): TextStyle {
  const style = StyleSheet.flatten(props.style as StyleProp<TextStyle>);
  if (FONT_SCALE === 1 || props.allowFontScaling === false) return style;
  const scale = Math.min(FONT_SCALE, props.maxFontSizeMultiplier ?? Infinity);
  const { fontSize = 14, lineHeight } = style;
  return { ...style, fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

/** Adds what a phone's Text does: font scaling, mirrored alignment and the textShadow* props. */
export function BrowserText(props: TextProps): ReactNode {
  const { textShadowColor, textShadowRadius, ...style } = getScaledStyle(props);
  const isMirrored = style.writingDirection === 'rtl' && style.textAlign === 'left';
  if (FONT_SCALE === 1 && !isMirrored && !textShadowColor) return <Text {...props} />;
  const browserStyle = {
    ...style,
    textAlign: isMirrored ? 'right' : style.textAlign,
    textShadow: textShadowColor && `0 0 ${textShadowRadius}px ${String(textShadowColor)}`,
  } as const;
  return <Text {...props} style={browserStyle} />;
}

export function BrowserTextInput(props: TextInputProps): ReactNode {
  return <TextInput {...props} style={getScaledStyle(props)} />;
}
