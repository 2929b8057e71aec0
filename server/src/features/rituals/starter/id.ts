import type { StarterText } from './starterPrayers';

export const id: StarterText = {
  sourceNames: { quran: 'Al-Qur’an', bukhari: 'HR. Bukhari', muslim: 'HR. Muslim' },
  prayers: {
    settingOut: {
      title: 'Saat berangkat',
      transliteration:
        'Subhanalladzi sakhkhara lana hadza wa ma kunna lahu muqrinin. Wa inna ila Rabbina lamunqalibun.',
      translation:
        'Mahasuci Dia yang menjadikan ini melayani kami, padahal kami sendiri tidak sanggup mengendalikannya. Dan kepada Tuhan kami, kami pasti pulang.',
    },
    intention: {
      title: 'Niat umrah',
      transliteration: 'Labbaika ‘umratan.',
      translation: 'Aku datang memenuhi panggilan-Mu untuk umrah.',
    },
    talbiyah: {
      title: 'Talbiah',
      transliteration:
        'Labbaikallahumma labbaik. Labbaika la syarika laka labbaik. Innal-hamda wan-ni‘mata laka wal-mulk. La syarika lak.',
      translation:
        'Aku datang, ya Allah, aku datang. Aku datang, tiada sekutu bagi-Mu, aku datang. Segala puji dan setiap nikmat milik-Mu, begitu pula segala kuasa. Tiada sekutu bagi-Mu.',
    },
    enteringMosque: {
      title: 'Masuk masjid',
      transliteration: 'Allahummaftah li abwaba rahmatik.',
      translation: 'Ya Allah, bukakan pintu-pintu rahmat-Mu untukku.',
    },
    blackStone: { title: 'Di Hajar Aswad', transliteration: 'Allahu akbar.', translation: 'Allah Mahabesar.' },
    betweenCorners: {
      title: 'Di antara dua rukun',
      transliteration: 'Rabbana atina fid-dunya hasanah, wa fil-akhirati hasanah, wa qina ‘adzaban-nar.',
      translation:
        'Tuhan kami, karuniai kami kebaikan di dunia ini dan kebaikan di akhirat, serta jauhkan kami dari siksa neraka.',
    },
    maqamIbrahim: {
      title: 'Di Maqam Ibrahim',
      transliteration: 'Wattakhidzu mim-maqami Ibrahima mushalla.',
      translation: 'Dan jadikan tempat Ibrahim berdiri sebagai tempat salat.',
    },
    approachingSafa: {
      title: 'Mendekati Safa',
      transliteration: 'Innash-Shafa wal-Marwata min sya‘a’irillah.',
      translation: 'Sungguh, Safa dan Marwah termasuk tanda-tanda suci Allah.',
    },
    onSafaAndMarwah: {
      title: 'Di Safa dan Marwah',
      transliteration:
        'La ilaha illallahu wahdahu la syarika lah, lahul-mulku wa lahul-hamd, wa huwa ‘ala kulli syai’in qadir. La ilaha illallahu wahdah, anjaza wa‘dah, wa nashara ‘abdah, wa hazamal-ahzaba wahdah.',
      translation:
        'Tiada tuhan selain Allah semata, tiada sekutu bagi-Nya. Kuasa dan pujian milik-Nya, dan Dia berkuasa atas segalanya. Tiada tuhan selain Allah semata. Dia menunaikan janji-Nya, memenangkan hamba-Nya, dan sendiri mengalahkan pasukan yang bersekutu.',
    },
    returning: {
      title: 'Saat pulang',
      transliteration:
        'La ilaha illallahu wahdahu la syarika lah, lahul-mulku wa lahul-hamd, wa huwa ‘ala kulli syai’in qadir. Ayibuna, ta’ibuna, ‘abiduna, sajiduna, li-Rabbina hamidun. Shadaqallahu wa‘dah, wa nashara ‘abdah, wa hazamal-ahzaba wahdah.',
      translation:
        'Tiada tuhan selain Allah semata, tiada sekutu bagi-Nya. Kuasa dan pujian milik-Nya, dan Dia berkuasa atas segalanya. Kami pulang sambil bertobat, beribadah, bersujud, dan memuji Tuhan kami. Allah menepati janji-Nya, memenangkan hamba-Nya, dan sendiri mengalahkan pasukan yang bersekutu.',
    },
  },
};
