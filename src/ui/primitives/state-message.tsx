import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/ui/illustrations/illustration';
import { radius, spacing } from '@/ui/tokens/metrics';

import { AppText } from './app-text';
import { Button, type ButtonAction } from './button';
import { Card } from './card';
import { Column } from './flex';
import { useIsShort } from './use-is-short';

type Props = PropsWithChildren<{
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction;
  /** Omits the card. */
  isPlain?: boolean;
}>;

/** An empty, error or completed state, with what to do next. */
export function StateMessage({ illustration, title, message, action, isPlain, children }: Props) {
  const isShort = useIsShort();
  const content = (
    <Column gap="lg">
      <Illustration name={illustration} scale={isShort ? 0.7 : 1} />
      <Column gap="sm">
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </Column>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
  if (isPlain) return <View style={isShort ? styles.plainShort : styles.plain}>{content}</View>;
  return <Card style={styles.card}>{content}</Card>;
}

const styles = StyleSheet.create({
  plain: { paddingVertical: 2 * spacing.xxl },
  plainShort: { paddingVertical: spacing.md },
  card: { padding: spacing.xxl, borderRadius: radius.panel },
});
