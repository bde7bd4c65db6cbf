import { Banner } from './banner';
import { Button, type ButtonAction } from './button';

type Props = ButtonAction & { isOnline: boolean; isLoading: boolean; errorText?: string };

/** The main action of a form that needs a connection, with the last attempt's error above it. */
export function OnlineSubmitButton({ isOnline, isLoading, errorText, ...action }: Props) {
  return (
    <>
      {!!errorText && <Banner tone="danger" title="Not sent" message={errorText} />}
      {isOnline ? (
        <Button {...action} isLoading={isLoading} />
      ) : (
        <Button {...action} label="Needs a connection" icon="offline" isDisabled />
      )}
    </>
  );
}
