import { use } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { InputActivityContext } from './input-activity';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

export function Touchable({ style, onPress, ...pressableProps }: Props) {
  const reportInput = use(InputActivityContext);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={(event) => {
        reportInput();
        onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
