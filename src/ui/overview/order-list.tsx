import { StyleSheet, View } from 'react-native';

import type { Order } from '@/models/api';
import { summarizeOrders } from '@/models/order-summary';
import type { ZonedNow } from '@/models/time';
import { DoseRow } from '@/ui/dose/dose-row';
import { AppText } from '@/ui/primitives/app-text';
import { Row } from '@/ui/primitives/flex';
import { Icon, type IconName } from '@/ui/primitives/icon';
import { RowGroup } from '@/ui/primitives/row-group';
import { StateMessage } from '@/ui/primitives/state-message';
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

export function OrderList({ orders, clock }: { orders: Order[]; clock: ZonedNow }) {
  if (orders.length === 0) {
    return (
      <StateMessage
        illustration="doses"
        title="No active medication"
        message="Orders appear here as soon as the pharmacy sends them."
      />
    );
  }
  return (
    <>
      {summarizeOrders(orders, clock).map(({ order, schedule, period, ...row }) => (
        <RowGroup key={order.id}>
          <DoseRow {...row} medication={order} detail={order.route} />
          <View accessible style={styles.details}>
            <OrderDetail icon="due" text={schedule} isStrong />
            {!!order.instructions && <OrderDetail icon="instructions" text={order.instructions} />}
            <OrderDetail icon="calendar" text={period} />
            <OrderDetail icon="organisation" text={order.pharmacyName} />
          </View>
        </RowGroup>
      ))}
      <AppText variant="caption" color="textSecondary" align="center">
        Only the pharmacy can change medication.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
