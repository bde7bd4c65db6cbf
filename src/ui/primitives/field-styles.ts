import { controlSize, radius, spacing } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';
import { textStyles } from '@/ui/tokens/typography';

export const useFieldStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: controlSize.medium,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceVariant,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // No line height: iOS misaligns the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.headline.fontSize,
    color: colors.textPrimary,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
