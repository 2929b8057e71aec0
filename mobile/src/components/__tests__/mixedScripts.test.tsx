import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../test-utils/renderWithProviders';
import { FONT_FAMILIES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { TextField } from '../forms/TextField';

const ARABIC_TEXT = '14 شارع أجياد';

describe('Arabic text in an English interface', () => {
  it('gets the Arabic font and its taller line', async () => {
    await renderWithProviders(<AppText>{ARABIC_TEXT}</AppText>);

    expect(screen.getByText(ARABIC_TEXT)).toHaveStyle({ fontFamily: FONT_FAMILIES.arabic.regular, lineHeight: 24 });
  });

  it('keeps the alignment of the interface in a label', async () => {
    await renderWithProviders(<AppText>{ARABIC_TEXT}</AppText>);

    expect(screen.getByText(ARABIC_TEXT)).toHaveStyle({ textAlign: 'left' });
  });

  it('runs from the right in a paragraph', async () => {
    await renderWithProviders(<AppText direction="auto">{ARABIC_TEXT}</AppText>);

    expect(screen.getByText(ARABIC_TEXT)).toHaveStyle({ textAlign: 'right', writingDirection: 'rtl' });
  });

  it('runs from the right in a field', async () => {
    await renderWithProviders(<TextField label="Address" value={ARABIC_TEXT} onChange={jest.fn()} />);

    // NativeWind moves a TextInput's textAlign style to the prop.
    expect(screen.getByLabelText('Address')).toHaveProp('textAlign', 'right');
  });
});
