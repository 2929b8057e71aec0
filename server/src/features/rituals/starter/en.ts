import type { StarterText } from './starterPrayers';

export const en: StarterText = {
  sourceNames: { quran: 'Quran', bukhari: 'Bukhari', muslim: 'Muslim' },
  prayers: {
    settingOut: {
      title: 'Setting out',
      transliteration:
        'Subhanal-ladhi sakhkhara lana hadha wa ma kunna lahu muqrinin. Wa inna ila Rabbina lamunqalibun.',
      translation:
        'Glory to Him who put this at our service, when we could never have mastered it ourselves. And to our Lord we shall surely return.',
    },
    intention: {
      title: 'Intention for umrah',
      transliteration: 'Labbayka ‘umrah.',
      translation: 'Here I am, answering Your call to umrah.',
    },
    talbiyah: {
      title: 'Talbiyah',
      transliteration:
        'Labbayk Allahumma labbayk. Labbayka la sharika laka labbayk. Innal-hamda wan-ni‘mata laka wal-mulk. La sharika lak.',
      translation:
        'Here I am, O Allah, here I am. Here I am, You have no partner, here I am. All praise and every blessing are Yours, and so is all dominion. You have no partner.',
    },
    enteringMosque: {
      title: 'Entering the mosque',
      transliteration: 'Allahummaftah li abwaba rahmatik.',
      translation: 'O Allah, open the doors of Your mercy to me.',
    },
    blackStone: {
      title: 'At the Black Stone',
      transliteration: 'Allahu akbar.',
      translation: 'Allah is the greatest.',
    },
    betweenCorners: {
      title: 'Between the two corners',
      transliteration: 'Rabbana atina fid-dunya hasanah, wa fil-akhirati hasanah, wa qina ‘adhaban-nar.',
      translation:
        'Our Lord, give us good in this world and good in the next, and keep us from the punishment of the Fire.',
    },
    maqamIbrahim: {
      title: 'At Maqam Ibrahim',
      transliteration: 'Wattakhidhu mim-maqami Ibrahima musalla.',
      translation: 'And make the spot where Ibrahim stood a place of prayer.',
    },
    approachingSafa: {
      title: 'Approaching Safa',
      transliteration: 'Innas-Safa wal-Marwata min sha‘a’irillah.',
      translation: 'Truly, Safa and Marwah are among the sacred signs of Allah.',
    },
    onSafaAndMarwah: {
      title: 'On Safa and Marwah',
      transliteration:
        'La ilaha illallahu wahdahu la sharika lah, lahul-mulku wa lahul-hamd, wa huwa ‘ala kulli shay’in qadir. La ilaha illallahu wahdah, anjaza wa‘dah, wa nasara ‘abdah, wa hazamal-ahzaba wahdah.',
      translation:
        'There is no god but Allah alone, with no partner. Dominion and praise are His, and He has power over everything. There is no god but Allah alone. He fulfilled His promise, gave His servant victory, and alone defeated the allied armies.',
    },
    returning: {
      title: 'Returning home',
      transliteration:
        'La ilaha illallahu wahdahu la sharika lah, lahul-mulku wa lahul-hamd, wa huwa ‘ala kulli shay’in qadir. Ayibuna, ta’ibuna, ‘abiduna, sajiduna, li-Rabbina hamidun. Sadaqallahu wa‘dah, wa nasara ‘abdah, wa hazamal-ahzaba wahdah.',
      translation:
        'There is no god but Allah alone, with no partner. Dominion and praise are His, and He has power over everything. We come home repenting, worshipping, prostrating and praising our Lord. Allah was true to His promise, gave His servant victory, and alone defeated the allied armies.',
    },
  },
};
