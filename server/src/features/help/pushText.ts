import type { Locale } from '@qafila/domain';

import type { PushText } from '../../push/enqueuePush';

export const HELP_PUSH_TEXT: Record<Locale, Record<'raise' | 'answer', (name: string) => PushText>> = {
  en: {
    raise: (name) => ({ title: `${name} needs help`, body: 'Tap to see the alert and answer it.' }),
    answer: (name) => ({ title: `${name} is coming`, body: 'Stay where you are.' }),
  },
  ar: {
    raise: (name) => ({ title: `${name} بحاجة إلى مساعدة`, body: 'اضغط لعرض النداء والرد عليه.' }),
    answer: (name) => ({ title: `${name} في الطريق إليك`, body: 'ابقَ في مكانك.' }),
  },
  tr: {
    raise: (name) => ({ title: `${name} yardım istiyor`, body: 'Çağrıyı görmek ve yanıtlamak için dokunun.' }),
    answer: (name) => ({ title: `${name} geliyor`, body: 'Olduğunuz yerde kalın.' }),
  },
  id: {
    raise: (name) => ({ title: `${name} butuh bantuan`, body: 'Ketuk untuk melihat dan menjawabnya.' }),
    answer: (name) => ({ title: `${name} sedang menuju Anda`, body: 'Tetap di tempat Anda.' }),
  },
};
