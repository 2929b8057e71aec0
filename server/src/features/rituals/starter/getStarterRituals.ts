import type { Locale, RitualInput } from '@qafila/domain';

import { ar } from './ar';
import { en } from './en';
import { id } from './id';
import { STARTER_PRAYERS, type StarterText } from './starterPrayers';
import { tr } from './tr';

const STARTER_TEXTS: Record<Locale, StarterText> = { en, ar, tr, id };

/** Returns the standard prayers of an umrah, in the order of the journey. */
export function getStarterRituals(locale: Locale): RitualInput[] {
  const { sourceNames, prayers } = STARTER_TEXTS[locale];
  return STARTER_PRAYERS.map(({ name, source, number, arabic }) => {
    const { title, transliteration = '', translation = '' } = prayers[name];
    return {
      title,
      arabic,
      transliteration,
      translation,
      reference: `${sourceNames[source]} ${number}`,
      audioKey: null,
    };
  });
}
