import { LIGHT_COLORS } from './tokens';

/** The same in both themes, because the phone's markers are images rendered from them. */
export const PIN_COLORS = {
  staff: LIGHT_COLORS.primary,
  pilgrim: LIGHT_COLORS.success,
  staleStaff: '#667085',
  stalePilgrim: '#667085',
  alert: LIGHT_COLORS.error,
  hotel: LIGHT_COLORS.navy,
  dropped: LIGHT_COLORS.primary,
};
