import { TextInput } from 'dripsy';
import type { TextInputProps } from 'react-native';
import { colors, FONT_FAMILIES, MAX_COMPACT_FONT_SCALE, type ColorName } from '#shared/config';
import { Frame } from '../Frame';

type Props = Omit<TextInputProps, 'style' | `${string}Color${string}`> & {
  /** The accessible name. */
  label: string;
  isInvalid?: boolean;
  textColor?: ColorName;
};

/** Fills the free width of a row. */
export function TextField({ label, isInvalid = false, textColor = 'text', ...inputProps }: Props) {
  return (
    <Frame borderColor={isInvalid ? 'red' : 'brightViolet'} sx={{ flex: 1, backgroundColor: 'panel' }}>
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        placeholderTextColor={colors.muted}
        selectionColor={colors.brightRose}
        {...inputProps}
        sx={{
          minHeight: 48,
          paddingX: 12,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 16,
          color: isInvalid ? 'red' : textColor,
        }}
      />
    </Frame>
  );
}
