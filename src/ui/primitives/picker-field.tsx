import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { FieldFrame, type FieldProps } from './field-frame';
import { useFieldStyles } from './field-styles';
import { Column } from './flex';

export function PickerField({ children, ...field }: PropsWithChildren<FieldProps>) {
  const styles = useFieldStyles();
  return (
    <FieldFrame {...field}>
      <View style={[styles.box, !!field.error && styles.invalid]}>
        <Column isFlexible>{children}</Column>
      </View>
    </FieldFrame>
  );
}
