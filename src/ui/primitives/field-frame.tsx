import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/ui/tokens/metrics';

import { AppText } from './app-text';
import { Row } from './flex';
import { Icon } from './icon';
import { useScreenReaderAnnouncement } from './use-screen-reader-announcement';

export type FieldProps = {
  label: string;
  requirement?: 'required' | 'optional';
  hint?: string;
  error?: string;
};

type Props = PropsWithChildren<FieldProps & { counter?: string }>;

const requirementLabels = { required: 'Required', optional: 'Optional' };

/** The label above a form control, and its hint or error below. */
export function FieldFrame({ label, requirement, hint, error, counter, children }: Props) {
  useScreenReaderAnnouncement(error);
  const annotationColor = error ? 'danger' : 'textSecondary';
  return (
    <View style={styles.frame}>
      <Row justify="space-between">
        <AppText variant="captionStrong">{label}</AppText>
        {requirement && (
          <AppText variant="caption" color={annotationColor}>
            {requirementLabels[requirement]}
          </AppText>
        )}
      </Row>
      {children}
      {!!(error || hint || counter) && (
        <Row align="flex-start">
          <Row gap="xs" align="flex-start" isFlexible>
            {error ? (
              <>
                <Icon name="alert" size={16} color="danger" />
                <AppText role="alert" aria-live="polite" variant="captionStrong" color="danger">
                  {error}
                </AppText>
              </>
            ) : (
              <AppText variant="caption" color="textSecondary">
                {hint}
              </AppText>
            )}
          </Row>
          {!!counter && (
            <AppText variant="caption" color={annotationColor}>
              {counter}
            </AppText>
          )}
        </Row>
      )}
    </View>
  );
}

// The margin keeps a label closer to its own control than to the control above it.
const styles = StyleSheet.create({ frame: { gap: spacing.sm, marginTop: spacing.xs } });
