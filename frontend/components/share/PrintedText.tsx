import { Text, type TextProps } from 'react-native';

/** Text in a picture, which must come out the same whatever the device's text size. */
export default function PrintedText(props: TextProps) {
  return <Text allowFontScaling={false} {...props} />;
}
