import { useForm } from '@tanstack/react-form';
import type { PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';

import type { Schemas, Team } from '@/models/api';
import { careNumberFormSchema, normalizeCareNumber } from '@/models/care-number';
import { Banner } from '@/ui/primitives/banner';
import { Button } from '@/ui/primitives/button';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { StateMessage } from '@/ui/primitives/state-message';
import { TextField } from '@/ui/primitives/text-field';

import { LinkCandidateCard } from './link-candidate-card';

type Props = PropsWithChildren<{
  team: Team;
  candidate: Schemas['PatientLookupResponse'] | undefined;
  isUnknown: boolean;
  error: string | undefined;
  isBusy: boolean;
  isOnline: boolean;
  onLookUp: (careNumber: string) => Promise<unknown>;
  onCareNumberChange: () => void;
  onLink: () => Promise<void>;
  onBack: () => void;
}>;

const UNKNOWN_PATIENT_TEXT =
  'No patient has this care number. Check it, or ask the pharmacy to send the medication first.';

export function LinkPatientForm({
  team,
  candidate,
  isUnknown,
  error,
  isBusy,
  isOnline,
  onLookUp,
  onCareNumberChange,
  onLink,
  onBack,
  children,
}: Props) {
  const form = useForm({
    defaultValues: { careNumber: '' },
    validators: { onSubmit: careNumberFormSchema },
    onSubmit: ({ value }) => {
      Keyboard.dismiss();
      return onLookUp(normalizeCareNumber(value.careNumber));
    },
  });

  const action =
    candidate?.linkedTeamId === null
      ? ({ label: `Link to ${team.name}`, icon: 'add', onPress: onLink } as const)
      : ({ label: 'Find patient', icon: 'search', onPress: () => form.handleSubmit() } as const);

  return (
    <StackScreen
      title="Link patient"
      onBack={onBack}
      footer={<Button {...action} isLoading={isBusy} isDisabled={!isOnline} />}
    >
      {children}
      <form.Field name="careNumber">
        {(field) => (
          <TextField
            label="Care number"
            requirement="required"
            isLarge
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            keyboardType="numbers-and-punctuation"
            enterKeyHint="search"
            hint={isOnline ? undefined : 'Linking a patient needs a connection.'}
            error={isUnknown ? UNKNOWN_PATIENT_TEXT : field.state.meta.errors[0]?.message}
            value={field.state.value}
            onChangeText={(text) => {
              field.handleChange(text);
              onCareNumberChange();
            }}
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.Field>
      {!!error && <Banner tone="danger" title="That did not work" message={error} />}
      {candidate ? (
        <LinkCandidateCard candidate={candidate} teamId={team.id} />
      ) : (
        <StateMessage
          isPlain
          illustration="patients"
          title="Find your patient"
          message="You check the name and birth date before anything is linked."
        />
      )}
    </StackScreen>
  );
}
