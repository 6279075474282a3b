import { useFontScale } from '@/theme/fontScale';
import { TEXT_SIZES } from '@/theme/tokens';

/** Paper clips the top of a floating label that is scaled further than this. */
export const MAX_LABEL_FONT_SCALE = 1.2;

interface FieldGrowth {
  extraHeight: number;
  /** For the label, which is centred on the top border. */
  extraMarginTop: number;
}

/** Returns the points that an outlined field adds for enlarged text. Both are 0 by default. */
export function useFieldGrowth(): FieldGrowth {
  const extraScale = Math.max(useFontScale() - 1, 0);
  return {
    extraHeight: extraScale * TEXT_SIZES.body.lineHeight,
    extraMarginTop: extraScale * (TEXT_SIZES.tiny.fontSize / 2),
  };
}
