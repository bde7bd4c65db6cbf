import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './flex';

const MINIMUM_BUTTON_WIDTH = 116;

/** Gives its buttons equal widths, and stacks them when enlarged text would not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexBasis: MINIMUM_BUTTON_WIDTH * fontScale };
  return (
    <Row isWrapping>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}
