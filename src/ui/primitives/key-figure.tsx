import { AppText } from './app-text';

export function KeyFigure({ value, unit }: { value: string; unit?: string }) {
  return (
    <AppText variant="figure">
      {unit ? `${value}\u00A0` : value}
      {!!unit && <AppText variant="title">{unit}</AppText>}
    </AppText>
  );
}
