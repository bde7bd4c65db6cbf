import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/ui/tokens/colors';
import { useTheme } from '@/ui/tokens/theme';
import { textStyles, type TextVariant } from '@/ui/tokens/typography';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

// Text that is already large scales less, so that single words still fit the screen.
const maximumScales: Partial<Record<TextVariant, number>> = {
  figure: 1.4,
  display: 1.4,
  title: 1.6,
};

const ZERO_WIDTH_SPACE = '\u200b';
const SLASH_BETWEEN_WORDS = /([a-z]{4}\/)(?=[a-z]{4})/gi;

/** Lets "Levodopa/carbidopa" wrap at its slash instead of within a word. "units/mL" stays whole. */
function allowWrapAfterSlash(text: string): string {
  return text.replace(SLASH_BETWEEN_WORDS, `$1${ZERO_WIDTH_SPACE}`);
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  children,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maximumScales[variant]}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string' ? allowWrapAfterSlash(children) : children}
    </Text>
  );
}
