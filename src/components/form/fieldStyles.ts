// ─── Form: the look that all fields share ────────────────────────────────────

import { CORNER, SPACE } from '../../theme/metrics';
import { scalable } from '../../theme/textScale';
import { FACE, MOST_SCALE } from '../../theme/typography';
import { themedStyles } from '../../theme/usePalette';

// Any smaller, and a phone's browser zooms in on focus.
export const TYPED_TEXT = scalable({ fontFamily: FACE.regular, fontSize: 16 }, MOST_SCALE.content);

export const useFieldStyles = themedStyles((palette) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.fieldRim,
    backgroundColor: palette.fieldFill,
  },
  focused: { borderColor: palette.accent, boxShadow: `0px 0px 0px 1px ${palette.accent}` },
  invalid: { borderColor: palette.danger },
  focusedInvalid: { boxShadow: `0px 0px 0px 1px ${palette.danger}` },
  opener: { paddingRight: SPACE.md, paddingVertical: SPACE.sm },
  shown: { flexGrow: 1, flexShrink: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACE.md,
    paddingRight: SPACE.md,
    color: palette.ink,
    ...TYPED_TEXT,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
}));
