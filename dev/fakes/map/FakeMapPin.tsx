import { AppText, Icon, Touchable, type IconName } from '@qafila/mobile/src/components';
import type { MapPin, MapViewProps, PinKind } from '@qafila/mobile/src/services/device/map/MapViewProps';
import { PIN_COLORS } from '@qafila/mobile/src/theme/pinColors';
import { SHADOWS } from '@qafila/mobile/src/theme/tokens';
import { joinDetails } from '@qafila/mobile/src/utils/joinDetails';
import { getFirstName, getInitials } from '@qafila/mobile/src/utils/names';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Offset } from './projection';

const PIN_ICONS: Partial<Record<PinKind, IconName>> = { alert: 'help-buoy', hotel: 'bed', dropped: 'location' };

/** The offset is from the centre of the map view. */
interface FakeMapPinProps extends MapPin, Offset {
  isSelected: boolean;
  onPress: MapViewProps['onPressPin'];
}

/** Memoised, as the native marker is. */
export const FakeMapPin = memo(function FakeMapPin({
  x,
  y,
  isSelected,
  onPress,
  ...pin
}: FakeMapPinProps): ReactElement {
  const icon = PIN_ICONS[pin.kind];
  // A label on each pilgrim would hide the map.
  const isProminent = isSelected || (pin.kind !== 'pilgrim' && pin.kind !== 'stalePilgrim');
  const size = isProminent ? 48 : 34;

  return (
    <Touchable
      testID={`pin-${pin.kind}`}
      aria-label={joinDetails(pin.title, pin.description)}
      onPress={() => onPress?.(pin.id)}
      className="absolute size-12 items-center justify-center"
      style={{
        zIndex: Number(isProminent) + Number(isSelected),
        transform: [{ translateX: x }, { translateY: y }],
      }}
    >
      {isSelected && <View className="absolute size-16 rounded-full bg-progress/25" />}
      <View
        className="items-center justify-center rounded-full border-[3px] border-onHero"
        style={{ width: size, height: size, backgroundColor: PIN_COLORS[pin.kind], ...SHADOWS.floating }}
      >
        {icon ? (
          <Icon name={icon} color="onHero" />
        ) : (
          <AppText variant={isProminent ? 'body' : 'label'} weight="bold" color="onHero" allowFontScaling={false}>
            {getInitials(pin.title)}
          </AppText>
        )}
      </View>
      {isProminent && pin.kind !== 'dropped' && (
        <View className="absolute top-[50px] w-40 items-center" style={{ pointerEvents: 'none' }}>
          <View className="max-w-full rounded-full border border-divider bg-surface px-2.5 py-0.5" style={SHADOWS.card}>
            <AppText variant="label" weight="semibold" numberOfLines={1} allowFontScaling={false}>
              {pin.kind === 'hotel' ? pin.title : getFirstName(pin.title)}
            </AppText>
          </View>
        </View>
      )}
    </Touchable>
  );
});
