import { StyleSheet, View } from 'react-native';

import type { OrderSummary } from '@/models/order-summary';
import { DoseRow } from '@/ui/dose/dose-row';
import { AppText } from '@/ui/primitives/app-text';
import { Row } from '@/ui/primitives/flex';
import { Icon, type IconName } from '@/ui/primitives/icon';
import { RowGroup } from '@/ui/primitives/row-group';
import { spacing } from '@/ui/tokens/metrics';

function OrderDetail({
  icon,
  text,
  isStrong,
}: {
  icon: IconName;
  text: string;
  isStrong?: boolean;
}) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={17} color={isStrong ? 'accent' : 'textSecondary'} />
      <AppText
        variant={isStrong ? 'captionStrong' : 'caption'}
        color={isStrong ? 'textPrimary' : 'textSecondary'}
      >
        {text}
      </AppText>
    </Row>
  );
}

export function OrderCard({ order, schedule, period, ...row }: OrderSummary) {
  return (
    <RowGroup>
      <DoseRow {...row} medication={order} detail={order.route} />
      <View accessible style={styles.details}>
        <OrderDetail icon="due" text={schedule} isStrong />
        {!!order.instructions && <OrderDetail icon="instructions" text={order.instructions} />}
        <OrderDetail icon="calendar" text={period} />
        <OrderDetail icon="organisation" text={order.pharmacyName} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
