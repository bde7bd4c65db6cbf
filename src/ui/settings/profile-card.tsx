import type { Profile } from '@/models/api';
import { AppText } from '@/ui/primitives/app-text';
import { Avatar } from '@/ui/primitives/avatar';
import { Card } from '@/ui/primitives/card';
import { Column, Row } from '@/ui/primitives/flex';

export function ProfileCard({ user }: { user: Profile }) {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={user.name} size="large" />
        <Column gap="none" isFlexible>
          <AppText variant="title">{user.name}</AppText>
          <AppText color="textSecondary">
            {user.isCoordinator ? 'Team coordinator' : 'Care professional'}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
