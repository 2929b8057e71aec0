import type { StarterText } from './starterPrayers';

export const ar: StarterText = {
  sourceNames: { quran: 'القرآن الكريم', bukhari: 'صحيح البخاري', muslim: 'صحيح مسلم' },
  prayers: {
    settingOut: { title: 'عند بدء السفر' },
    intention: { title: 'نية العمرة' },
    talbiyah: { title: 'التلبية' },
    enteringMosque: { title: 'عند دخول المسجد' },
    blackStone: { title: 'عند الحجر الأسود' },
    betweenCorners: { title: 'بين الركنين' },
    maqamIbrahim: { title: 'عند مقام إبراهيم' },
    approachingSafa: { title: 'عند الاقتراب من الصفا' },
    onSafaAndMarwah: { title: 'على الصفا والمروة' },
    returning: { title: 'عند الرجوع من السفر' },
  },
};
