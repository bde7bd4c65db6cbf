import { addMonths, formatMonth, type LocalMonth } from '@/models/chart-period';
import { AppText } from '@/ui/primitives/app-text';
import { Banner } from '@/ui/primitives/banner';
import { BottomSheet } from '@/ui/primitives/bottom-sheet';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';

import { PeriodStepper } from './period-stepper';

type Props = {
  isVisible: boolean;
  subtitle: string;
  month: LocalMonth;
  currentMonth: LocalMonth;
  isExporting: boolean;
  hasUnsentRecords: boolean;
  errorText: string | undefined;
  onMonthChange: (month: LocalMonth) => void;
  onExport: () => Promise<void>;
  onClose: () => void;
};

export function ExportSheet({
  month,
  currentMonth,
  isExporting,
  hasUnsentRecords,
  errorText,
  onMonthChange,
  onExport,
  ...sheet
}: Props) {
  return (
    <BottomSheet
      {...sheet}
      title="Export as PDF"
      footer={
        <Button
          label="Share PDF"
          icon="share"
          isLoading={isExporting}
          onPress={() => sheet.isVisible && onExport()}
        />
      }
    >
      <Card tone="neutral">
        <PeriodStepper
          unit="month"
          label={formatMonth(month)}
          onPrevious={() => onMonthChange(addMonths(month, -1))}
          onNext={month < currentMonth ? () => onMonthChange(addMonths(month, 1)) : undefined}
        />
      </Card>
      <AppText color="textSecondary">
        The PDF holds this patient’s medical details. Share it only with people who may see them.
        The export is recorded under your name.
      </AppText>
      {hasUnsentRecords && (
        <Banner
          tone="warning"
          title="Some records are waiting to send"
          message="The PDF will not include them."
        />
      )}
      {!!errorText && <Banner tone="danger" title="The PDF was not shared" message={errorText} />}
    </BottomSheet>
  );
}
