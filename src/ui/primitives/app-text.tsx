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
const maximumScales: Partial<Record<TextVariant, number>> = { figure: 1.4, display: 1.4 };

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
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
    />
  );
}
