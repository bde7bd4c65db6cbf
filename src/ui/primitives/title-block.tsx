import { View } from 'react-native';

import type { TextVariant } from '@/ui/tokens/typography';

import { AppText } from './app-text';

type Props = { title: string; subtitle?: string; variant: TextVariant };

/** The heading of a screen or sheet. */
export function TitleBlock({ title, subtitle, variant }: Props) {
  return (
    <View>
      <AppText role="heading" variant={variant}>
        {title}
      </AppText>
      {!!subtitle && (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}
