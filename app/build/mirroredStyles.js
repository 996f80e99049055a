// Phones swap left and right in a right-to-left layout, and Paper counts on it. Metro puts this file in place of
// react-native-web's internal style preprocessor so that the browser does the same.
import { preprocess as original } from 'react-native-web/dist/exports/StyleSheet/preprocess';

const logicalNames = {
  left: 'start',
  right: 'end',
  marginLeft: 'marginStart',
  marginRight: 'marginEnd',
  paddingLeft: 'paddingStart',
  paddingRight: 'paddingEnd',
  borderLeftColor: 'borderStartColor',
  borderRightColor: 'borderEndColor',
  borderLeftWidth: 'borderStartWidth',
  borderRightWidth: 'borderEndWidth',
  borderTopLeftRadius: 'borderTopStartRadius',
  borderTopRightRadius: 'borderTopEndRadius',
  borderBottomLeftRadius: 'borderBottomStartRadius',
  borderBottomRightRadius: 'borderBottomEndRadius',
};

export function preprocess(style, options) {
  const logical = {};
  for (const name in style) logical[logicalNames[name] ?? name] = style[name];
  // 'right' is left alone: libraries ask for it once they know that the layout is right to left.
  if (logical.textAlign === 'left') logical.textAlign = 'start';
  return original(logical, options);
}
