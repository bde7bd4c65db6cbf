import { use } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { InputActivityContext } from './input-activity';
import { recordTap } from './repeated-tap';

type Props = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /**
   * Ignores the second half of a double tap, whose first half may have moved this control under the
   * finger. For an action that takes effect without a further question.
   */
  ignoresRepeatedTap?: boolean;
};

export function Touchable({ style, ignoresRepeatedTap, onPress, ...pressableProps }: Props) {
  const reportInput = use(InputActivityContext);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={(event) => {
        reportInput();
        const { isRepeated } = recordTap(event);
        if (!(isRepeated && ignoresRepeatedTap)) onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
