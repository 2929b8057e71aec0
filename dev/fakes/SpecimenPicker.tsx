import { Chip, ChipRow } from '@qafila/mobile/src/components';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { drawSpecimen } from '../specimens/drawSpecimen';
import { getSpecimens, SPECIMEN_NAMES, type SpecimenName } from '../specimens/specimens';

interface SpecimenPickerProps {
  selectedName: SpecimenName;
  onSelect: (name: SpecimenName) => void;
}

/** Shows a specimen as if it lay on a table in front of the camera. */
export function SpecimenPicker({ selectedName, onSelect }: SpecimenPickerProps): ReactElement {
  const svg = drawSpecimen(getSpecimens()[selectedName]);
  return (
    <View className="absolute inset-0 justify-center bg-[#4A4238] px-8">
      <Image
        source={{ uri: `data:image/svg+xml;base64,${btoa(svg)}` }}
        style={{ aspectRatio: 1000 / 704, borderRadius: 10 }}
      />
      <View className="absolute bottom-3 end-5 start-5">
        <ChipRow>
          {SPECIMEN_NAMES.map((name) => (
            <Chip key={name} label={name} isSelected={name === selectedName} onPress={() => onSelect(name)} />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}
