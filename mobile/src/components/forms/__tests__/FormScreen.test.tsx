import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useObservable } from '../../../hooks/useObservable';
import { renderWithProviders } from '../../../test-utils/renderWithProviders';
import { createObservable } from '../../../utils/createObservable';
import { Button } from '../../Button';
import { FormScreen } from '../FormScreen';

function FormOrChat({ isSaved, onSaved }) {
  const navigation = useNavigation();
  const form = { isSaved: useObservable(isSaved), hasUnsavedChanges: false };
  if (useRoute().params?.isChat) return <Button label="Close chat" onPress={navigation.goBack} />;

  return (
    <FormScreen title="Hotel" form={form} submitLabel="Save" onSaved={onSaved}>
      <Button label="Open chat" onPress={() => navigation.dispatch(StackActions.push('Tabs', { isChat: true }))} />
    </FormScreen>
  );
}

async function completeSaveBehindChat() {
  const isSaved = createObservable(false);
  const onSaved = jest.fn();
  await renderWithProviders(<FormOrChat isSaved={isSaved} onSaved={onSaved} />);
  fireEvent.press(screen.getByText('Open chat'));
  await screen.findByText('Close chat');
  act(() => isSaved.setValue(true));
  return onSaved;
}

it('does not navigate when a save completes behind another screen', async () => {
  expect(await completeSaveBehindChat()).not.toHaveBeenCalled();
});

it('navigates once the screen above the saved form closes', async () => {
  const onSaved = await completeSaveBehindChat();

  fireEvent.press(screen.getByText('Close chat'));

  expect(onSaved).toHaveBeenCalledTimes(1);
});
