import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Team } from '@/models/api';
import { AppText } from '@/ui/primitives/app-text';
import { BottomSheet } from '@/ui/primitives/bottom-sheet';
import { Icon } from '@/ui/primitives/icon';
import { RadioList } from '@/ui/primitives/radio-list';
import { Touchable } from '@/ui/primitives/touchable';
import { controlSize, spacing } from '@/ui/tokens/metrics';

type Props = { team: Team | undefined; teams: Team[]; selectTeam: (teamId: string) => void };

/** The selected team's name, which is a button for a member of several teams. */
export function TeamSwitch({ team, teams, selectTeam }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  if (!team) return null;

  const name = (
    <AppText variant="captionStrong" color="accent">
      {team.name}
    </AppText>
  );
  if (teams.length === 1) return name;

  return (
    <>
      <Touchable
        aria-label={`${team.name}, switch team`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {name}
        <Icon name="expand" size={14} color="accent" />
      </Touchable>
      <BottomSheet isVisible={isOpen} title="Switch team" onClose={() => setIsOpen(false)}>
        <RadioList
          label="Your teams"
          options={teams.map(({ id, name }) => ({ value: id, label: name }))}
          value={team.id}
          onChange={(teamId) => {
            selectTeam(teamId);
            setIsOpen(false);
          }}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the full touch target without moving the title.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: controlSize.small,
    marginVertical: -spacing.md,
    zIndex: 1,
  },
});
