import { getRoomNumber, roomSchema, type Hotel, type RosterParty } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, SheetForm, TextField } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { joinDetails } from '../../../utils/joinDetails';
import { useSaveRoomMutation } from '../hooks/rosterQueries';

export interface RoomPrompt {
  party: RosterParty;
  hotel: Hotel;
}

function RoomForm({ party, hotel }: RoomPrompt): ReactElement {
  const { t } = useTranslation();
  const saveMutation = useSaveRoomMutation({ tourId: hotel.tourId, userId: party.userId, hotelId: hotel.id });
  const form = useForm({
    schema: roomSchema,
    initialValues: { roomNumber: getRoomNumber(party.rooms, hotel.id) ?? '' },
    onSubmit: saveMutation.mutateAsync,
  });

  return (
    <SheetForm form={form} submitLabel={t('common.save')}>
      <TextField
        {...form.getFieldProps('roomNumber')}
        label={t('roster.room.field')}
        hint={t('roster.room.hint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </SheetForm>
  );
}

export function RoomSheet({ prompt, onClose }: { prompt: RoomPrompt; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { party, hotel } = prompt;
  return (
    <Sheet
      title={party.fullName}
      subtitle={joinDetails(hotel.name, t('roster.travellerCount', { count: party.travellers.length }))}
      onClose={onClose}
    >
      <RoomForm {...prompt} />
    </Sheet>
  );
}
