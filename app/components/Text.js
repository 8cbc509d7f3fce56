import { Text as NativeText, Platform } from 'react-native';
import { fonts, typeScale, useTheme } from '../config/theme';
import keepCodesWhole from './keepCodesWhole';

// Phones mirror `left` and `right` under a right-to-left parent; browsers do not.
const ALIGN = Platform.select({
  web: { start: 'start', center: 'center', end: 'end' },
  default: { start: 'left', center: 'center', end: 'right' },
});

/** `color` names one of the theme's colours, `tone` the text colour of a tone. */
const Text = ({
  variant = 'body',
  color = 'text',
  tone,
  weight,
  align = 'start',
  style,
  children,
  ...props
}) => {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[
        typeScale[variant],
        {
          color: tone ? tones[tone].text : colors[color],
          textAlign: ALIGN[align],
        },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...props}
    >
      {keepCodesWhole(children)}
    </NativeText>
  );
};

export default Text;
