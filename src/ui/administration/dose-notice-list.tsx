import type { DoseNotice } from '@/models/dose-notices';
import { Banner } from '@/ui/primitives/banner';

type Props = { notices: DoseNotice[]; onCall: (phoneNumber: string) => void };

export function DoseNoticeList({ notices, onCall }: Props) {
  return notices.map(({ call, ...notice }) => (
    <Banner
      key={`${notice.title}${notice.message}`}
      {...notice}
      action={call && { label: call.label, icon: 'call', onPress: () => onCall(call.phone) }}
    />
  ));
}
