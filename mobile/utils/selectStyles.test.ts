import { selectStyles } from './selectStyles';

const STYLES = { base: { flex: 1 }, selected: { opacity: 1 }, disabled: { opacity: 0.5 } };

describe('selectStyles', () => {
  it('returns the styles whose condition is true, in the order of the conditions', () => {
    expect(selectStyles(STYLES, { disabled: true, selected: false, base: true })).toEqual([
      STYLES.disabled,
      STYLES.base,
    ]);
  });

  it('returns no style when every condition is false', () => {
    expect(selectStyles(STYLES, { selected: false })).toStrictEqual([]);
  });
});
