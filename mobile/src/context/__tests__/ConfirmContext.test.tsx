import { act, fireEvent, screen } from '@testing-library/react-native';

import { DestructiveButton } from '../../components';
import { useObservable } from '../../hooks/useObservable';
import { renderWithProviders } from '../../test-utils/renderWithProviders';
import { createObservable } from '../../utils/createObservable';

function RemoveButtons({ names }) {
  return useObservable(names).map((name) => (
    <DestructiveButton key={name} label={name} confirmation={{ title: `Remove ${name}?` }} />
  ));
}

async function openDialogForYusuf() {
  const names = createObservable(['Yusuf', 'Meryem']);
  await renderWithProviders(<RemoveButtons names={names} />);
  fireEvent.press(screen.getByText('Yusuf'));
  await screen.findByText('Remove Yusuf?');
  return names;
}

it('closes the dialog when the component that opened it unmounts', async () => {
  const names = await openDialogForYusuf();

  act(() => names.setValue(['Meryem']));

  expect(screen.queryByText('Remove Yusuf?')).toBeNull();
});

it('keeps the dialog open when another component unmounts', async () => {
  const names = await openDialogForYusuf();

  act(() => names.setValue(['Yusuf']));

  expect(screen.getByText('Remove Yusuf?')).toBeOnTheScreen();
});
