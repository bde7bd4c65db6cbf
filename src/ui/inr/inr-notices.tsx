import type { InrNotice } from '@/models/anticoagulation-notices';
import { Banner } from '@/ui/primitives/banner';
import type { ButtonAction } from '@/ui/primitives/button';

type Props = {
  notices: InrNotice[];
  callAction?: ButtonAction;
  resendAction?: ButtonAction;
  onOpenAdvice?: () => void;
};

export function InrNotices({ notices, callAction, resendAction, onOpenAdvice }: Props) {
  return notices.map(({ kind, tone, icon, label, detail, needsCall }) => (
    <Banner
      key={kind}
      tone={tone}
      icon={icon}
      title={label}
      message={detail}
      action={needsCall ? callAction : undefined}
      secondaryAction={kind === 'sendFailed' ? resendAction : undefined}
      onPress={kind === 'newAdvice' ? onOpenAdvice : undefined}
    />
  ));
}
