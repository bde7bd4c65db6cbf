import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useEffect, useRef } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import {
  accountRequestSchema,
  type AccountRequestField,
  type AccountRequestValues,
} from '@/models/account-request';
import { AppText } from '@/ui/primitives/app-text';
import { Banner } from '@/ui/primitives/banner';
import { Button } from '@/ui/primitives/button';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { TextField } from '@/ui/primitives/text-field';

type Props = {
  errorText: string | null;
  onSend: (values: AccountRequestValues) => Promise<Partial<AccountRequestValues>>;
  onInputChange: (hasInput: boolean) => void;
  onBack: () => void;
};

const FIELDS: { name: AccountRequestField; label: string; inputProps: TextInputProps }[] = [
  { name: 'name', label: 'Name', inputProps: { autoComplete: 'name' } },
  {
    name: 'email',
    label: 'Work email',
    inputProps: { autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none' },
  },
  { name: 'organisation', label: 'Organisation', inputProps: {} },
  { name: 'team', label: 'Team', inputProps: {} },
];

const EMPTY_VALUES: AccountRequestValues = { name: '', email: '', organisation: '', team: '' };

export function AccountRequestForm({ errorText, onSend, onInputChange, onBack }: Props) {
  const inputs = useRef<(TextInput | null)[]>([]);
  const form = useForm({
    defaultValues: EMPTY_VALUES,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: accountRequestSchema },
    async onSubmit({ value, formApi }) {
      const { email } = await onSend(accountRequestSchema.parse(value));
      if (email) formApi.setErrorMap({ onDynamic: { fields: { email: [{ message: email }] } } });
    },
  });
  const isSending = useStore(form.store, (state) => state.isSubmitting);
  const hasInput = useStore(form.store, (state) => !state.isDefaultValue);
  useEffect(() => onInputChange(hasInput), [hasInput, onInputChange]);

  const footer = (
    <>
      {!!errorText && (
        <Banner tone="danger" title="Your request was not sent" message={errorText} />
      )}
      <Button label="Send request" isLoading={isSending} onPress={() => form.handleSubmit()} />
    </>
  );

  return (
    <StackScreen title="Request account" onBack={onBack} footer={footer}>
      <AppText color="textSecondary">
        Your employer issues Roundwell accounts. We pass your request on to their administrator.
      </AppText>
      {FIELDS.map(({ name, label, inputProps }, index) => {
        const isLast = index === FIELDS.length - 1;
        return (
          <form.Field key={name} name={name}>
            {(field) => (
              <TextField
                ref={(input) => void (inputs.current[index] = input)}
                label={label}
                autoCapitalize="words"
                autoCorrect={false}
                {...inputProps}
                value={field.state.value}
                error={field.state.meta.errors[0]?.message}
                onChangeText={field.handleChange}
                enterKeyHint={isLast ? 'done' : 'next'}
                submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
                onSubmitEditing={() => inputs.current[index + 1]?.focus()}
              />
            )}
          </form.Field>
        );
      })}
    </StackScreen>
  );
}
