/*
 * The Quran excerpts are from the Tanzil Quran Text (Simple, version 1.0.2, https://tanzil.info), which may be
 * copied only verbatim. docs/rituals.md lists the source of every text.
 */
export const STARTER_PRAYERS = [
  {
    name: 'settingOut',
    source: 'quran',
    number: '43:13–14',
    arabic: 'سُبْحَانَ الَّذِي سَخَّرَ لَنَا هَٰذَا وَمَا كُنَّا لَهُ مُقْرِنِينَ وَإِنَّا إِلَىٰ رَبِّنَا لَمُنْقَلِبُونَ',
  },
  { name: 'intention', source: 'muslim', number: '1251', arabic: 'لَبَّيْكَ عُمْرَةً' },
  {
    name: 'talbiyah',
    source: 'bukhari',
    number: '1549',
    arabic: 'لَبَّيْكَ اللَّهُمَّ لَبَّيْكَ، لَبَّيْكَ لَا شَرِيكَ لَكَ لَبَّيْكَ، إِنَّ الْحَمْدَ وَالنِّعْمَةَ لَكَ وَالْمُلْكَ، لَا شَرِيكَ لَكَ',
  },
  { name: 'enteringMosque', source: 'muslim', number: '713', arabic: 'اللَّهُمَّ افْتَحْ لِي أَبْوَابَ رَحْمَتِكَ' },
  { name: 'blackStone', source: 'bukhari', number: '1613', arabic: 'اللَّهُ أَكْبَرُ' },
  {
    name: 'betweenCorners',
    source: 'quran',
    number: '2:201',
    arabic: 'رَبَّنَا آتِنَا فِي الدُّنْيَا حَسَنَةً وَفِي الْآخِرَةِ حَسَنَةً وَقِنَا عَذَابَ النَّارِ',
  },
  { name: 'maqamIbrahim', source: 'quran', number: '2:125', arabic: 'وَاتَّخِذُوا مِنْ مَقَامِ إِبْرَاهِيمَ مُصَلًّى' },
  { name: 'approachingSafa', source: 'quran', number: '2:158', arabic: 'إِنَّ الصَّفَا وَالْمَرْوَةَ مِنْ شَعَائِرِ اللَّهِ' },
  {
    name: 'onSafaAndMarwah',
    source: 'muslim',
    number: '1218',
    arabic:
      'لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ، أَنْجَزَ وَعْدَهُ، وَنَصَرَ عَبْدَهُ، وَهَزَمَ الْأَحْزَابَ وَحْدَهُ',
  },
  {
    name: 'returning',
    source: 'bukhari',
    number: '1797',
    arabic:
      'لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، آيِبُونَ تَائِبُونَ عَابِدُونَ سَاجِدُونَ لِرَبِّنَا حَامِدُونَ، صَدَقَ اللَّهُ وَعْدَهُ، وَنَصَرَ عَبْدَهُ، وَهَزَمَ الْأَحْزَابَ وَحْدَهُ',
  },
] as const;

type StarterPrayer = (typeof STARTER_PRAYERS)[number];

/** The starter prayers' text in one language. */
export interface StarterText {
  sourceNames: Record<StarterPrayer['source'], string>;
  prayers: Record<StarterPrayer['name'], { title: string; transliteration?: string; translation?: string }>;
}
