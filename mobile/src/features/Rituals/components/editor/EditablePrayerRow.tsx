import type { RitualContent } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, IconButton, ListRow, OptionSheet } from '../../../../components';
import { joinDetails } from '../../../../utils/joinDetails';
import { useMovePrayerMutation } from '../../hooks/prayerMutations';

interface EditablePrayerRowProps {
  ritual: RitualContent;
  /** All prayers of the tour, in order. */
  rituals: RitualContent[];
  onEdit: () => void;
}

export function EditablePrayerRow({ ritual, rituals, onEdit }: EditablePrayerRowProps): ReactElement {
  const { t } = useTranslation();
  const moveMutation = useMovePrayerMutation(ritual);
  const [isMoving, setIsMoving] = useState(false);
  const moveLabel = t('rituals.editor.move', { title: ritual.title });

  function listPositionOptions(): { value: number; label: string }[] {
    const otherRituals = rituals.filter(({ id }) => id !== ritual.id);
    const labels = [
      t('rituals.editor.first'),
      ...otherRituals.map(({ title }) => t('rituals.editor.after', { title })),
    ];
    return labels.map((label, index) => ({ value: index + 1, label }));
  }

  return (
    <Card isPadded={false} className="flex-row items-center pe-3">
      <View className="flex-1">
        <ListRow
          title={ritual.title}
          subtitle={joinDetails(
            t(ritual.audioKey ? 'rituals.prayers.withAudio' : 'rituals.prayers.textOnly'),
            ritual.reference,
          )}
          trailing={<Icon name="create-outline" size={20} color="textMuted" />}
          onPress={onEdit}
        />
      </View>
      {rituals.length > 1 && (
        <IconButton
          icon="swap-vertical"
          variant="tonal"
          label={moveLabel}
          isDisabled={moveMutation.isPending}
          onPress={() => setIsMoving(true)}
        />
      )}
      {isMoving && (
        <OptionSheet
          title={moveLabel}
          options={listPositionOptions()}
          selectedValue={rituals.findIndex(({ id }) => id === ritual.id) + 1}
          onSelect={(position) => moveMutation.mutate(position)}
          onClose={() => setIsMoving(false)}
        />
      )}
    </Card>
  );
}
