import { isUrgentAnnouncement } from '@/models/announcements';
import type { OverviewTab } from '@/models/overview-tab';
import { countUnreadAnnouncements } from '@/models/patient-summary';
import type { PatientView } from '@/models/patient-view';
import { Banner } from '@/ui/primitives/banner';
import { SegmentedTabs } from '@/ui/primitives/segmented-tabs';

type Props = { patient: PatientView; tab: OverviewTab; onChange: (tab: OverviewTab) => void };

export function OverviewTabs({ patient, tab, onChange }: Props) {
  const unreadCount = countUnreadAnnouncements(patient);
  const important = patient.announcements.find(isUrgentAnnouncement);
  return (
    <>
      <SegmentedTabs
        value={tab}
        onChange={onChange}
        tabs={[
          { value: 'today', label: 'Today' },
          { value: 'medication', label: 'Medication' },
          {
            value: 'announcements',
            label: 'Announcements',
            hasIndicator: unreadCount > 0,
            accessibilityLabel:
              unreadCount > 0 ? `Announcements, ${unreadCount} unread` : undefined,
          },
        ]}
      />
      {important && tab === 'today' && (
        <Banner
          tone="warning"
          icon="announcement"
          title="Read before you give medication"
          message={important.title}
          onPress={() => onChange('announcements')}
        />
      )}
    </>
  );
}
