import { AppText } from './app-text';

/** Goes above a form's submit button, because the invalid field can be outside the visible area. */
export function InvalidFormNotice({ outcome }: { outcome: 'Not saved' | 'Not sent' }) {
  return (
    <AppText variant="captionStrong" color="danger" align="center">
      {`${outcome}. Check the marked field.`}
    </AppText>
  );
}
