import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import type { DayWindow } from '@/models/listed-doses';
import type { PatientView } from '@/models/patient-view';
import { Column } from '@/ui/primitives/flex';
import type { Refresh } from '@/ui/primitives/screen-content';
import { ScreenList } from '@/ui/primitives/screen-list';
import { SearchField } from '@/ui/primitives/search-field';
import { StateMessage } from '@/ui/primitives/state-message';
import { VirtualRow } from '@/ui/primitives/virtual-row';
import { spacing } from '@/ui/tokens/metrics';

import { PatientRow } from './patient-row';

type Props = PropsWithChildren<{
  patients: PatientView[];
  clock: DayWindow;
  query: string;
  refresh: Refresh;
  onQueryChange: (query: string) => void;
  onOpenPatient: (patient: PatientView) => void;
}>;

/** `children` scroll above the search field. */
export function PatientList({
  patients,
  clock,
  query,
  refresh,
  onQueryChange,
  onOpenPatient,
  children,
}: Props) {
  return (
    <ScreenList
      data={patients}
      refresh={refresh}
      keyboardDismissMode="on-drag"
      windowSize={9}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <VirtualRow isFirst={index === 0} isLast={index === patients.length - 1}>
          <PatientRow patient={item} clock={clock} onOpen={onOpenPatient} />
        </VirtualRow>
      )}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <Column>
          {children}
          <SearchField
            label="Search name or care number"
            value={query}
            onChangeText={onQueryChange}
          />
        </Column>
      }
      ListEmptyComponent={
        <StateMessage
          illustration="search"
          title="No patient found"
          message="Check the spelling, or search by care number."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.md } });
