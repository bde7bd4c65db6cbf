import { type TextProps, useWindowDimensions } from 'react-native';

import { AppText } from '@/ui/primitives/app-text';
import { screenPadding, spacing } from '@/ui/tokens/metrics';
import { textStyles } from '@/ui/tokens/typography';

type Props = Pick<TextProps, 'role'> & { name: string; variant?: 'headline' | 'title' };

const AVERAGE_CHARACTER_WIDTH_EM = 0.58;
// A panel inside a card.
const MAXIMUM_INSET = screenPadding + 2 * spacing.lg;

/** Enlarges only as far as its longest word fits, because a split name can be misread. */
export function DrugName({ name, variant = 'headline', role }: Props) {
  const { width } = useWindowDimensions();
  const longestWordLength = Math.max(...name.split(/[ /]/).map((word) => word.length));
  const wordWidth = longestWordLength * AVERAGE_CHARACTER_WIDTH_EM * textStyles[variant].fontSize;
  const maximumScale = Math.max(1, (width - 2 * MAXIMUM_INSET) / wordWidth);
  return (
    <AppText role={role} variant={variant} maxFontSizeMultiplier={maximumScale}>
      {name}
    </AppText>
  );
}
