import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { IllustrationName } from '@/ui/illustrations/illustration';
import { StateMessage } from '@/ui/primitives/state-message';
import { useScreenReaderAnnouncement } from '@/ui/primitives/use-screen-reader-announcement';

type Props = PropsWithChildren<{
  illustration: IllustrationName;
  title: string;
  message: string;
}>;

/** A state of Measure INR. It is announced, because most states change without a user action. */
export function MeterMessage(props: Props) {
  useScreenReaderAnnouncement(props.title);
  return (
    <View aria-live="polite">
      <StateMessage {...props} isPlain />
    </View>
  );
}
