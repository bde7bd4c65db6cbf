import { AppText } from './app-text';

export function KeyFigure({ value, unit }: { value: string; unit?: string }) {
  return (
    <AppText variant="figure">
      {value}
      {!!unit && <AppText variant="title">{`\u00A0${unit}`}</AppText>}
    </AppText>
  );
}
