import type { StarterText } from './starterPrayers';

export const tr: StarterText = {
  sourceNames: { quran: 'Kur’an', bukhari: 'Buhârî', muslim: 'Müslim' },
  prayers: {
    settingOut: {
      title: 'Yola çıkarken',
      transliteration: 'Sübhânellezî sehhara lenâ hâzâ ve mâ künnâ lehû mukrinîn. Ve innâ ilâ Rabbinâ lemünkalibûn.',
      translation:
        'Bunu emrimize vereni tesbih ederiz; kendi başımıza buna gücümüz yetmezdi. Biz elbette Rabbimize döneceğiz.',
    },
    intention: {
      title: 'Umreye niyet',
      transliteration: 'Lebbeyke umreten.',
      translation: 'Çağrına uydum, umre için geldim.',
    },
    talbiyah: {
      title: 'Telbiye',
      transliteration:
        'Lebbeyk Allâhümme lebbeyk. Lebbeyke lâ şerîke leke lebbeyk. İnne’l-hamde ve’n-ni‘mete leke ve’l-mülk. Lâ şerîke lek.',
      translation:
        'Geldim Allah’ım, çağrına geldim. Geldim, Senin ortağın yoktur, geldim. Her övgü ve her nimet Senindir, hükümranlık da Senindir. Senin ortağın yoktur.',
    },
    enteringMosque: {
      title: 'Mescide girerken',
      transliteration: 'Allâhümmeftah lî ebvâbe rahmetik.',
      translation: 'Allah’ım, bana rahmetinin kapılarını aç.',
    },
    blackStone: { title: 'Hacerülesved’de', transliteration: 'Allâhü ekber.', translation: 'Allah en büyüktür.' },
    betweenCorners: {
      title: 'İki rükün arasında',
      transliteration: 'Rabbenâ âtinâ fi’d-dünyâ haseneten ve fi’l-âhireti haseneten ve kınâ azâbe’n-nâr.',
      translation: 'Rabbimiz, bize hem bu dünyada hem ahirette iyilik ver ve bizi ateşin azabından uzak tut.',
    },
    maqamIbrahim: {
      title: 'Makâm-ı İbrâhim’de',
      transliteration: 'Vettehızû min makâmi İbrâhîme musallâ.',
      translation: 'İbrahim’in durduğu yeri kendinize namaz yeri yapın.',
    },
    approachingSafa: {
      title: 'Safâ’ya yaklaşırken',
      transliteration: 'İnne’s-Safâ ve’l-Mervete min şeâirillâh.',
      translation: 'Gerçekten Safâ ile Merve, Allah’ın kutsal işaretlerindendir.',
    },
    onSafaAndMarwah: {
      title: 'Safâ ve Merve’de',
      transliteration:
        'Lâ ilâhe illallâhü vahdehû lâ şerîke leh, lehü’l-mülkü ve lehü’l-hamd, ve hüve alâ külli şey’in kadîr. Lâ ilâhe illallâhü vahdeh, enceze va‘deh, ve nasara abdeh, ve hezeme’l-ahzâbe vahdeh.',
      translation:
        'Allah’tan başka ilah yoktur; O tektir, ortağı yoktur. Hükümranlık da övgü de O’nundur ve O’nun her şeye gücü yeter. Tek olan Allah’tan başka ilah yoktur. Sözünü yerine getirdi, kuluna zafer verdi ve birleşen orduları tek başına yendi.',
    },
    returning: {
      title: 'Eve dönerken',
      transliteration:
        'Lâ ilâhe illallâhü vahdehû lâ şerîke leh, lehü’l-mülkü ve lehü’l-hamd, ve hüve alâ külli şey’in kadîr. Âyibûne, tâibûne, âbidûne, sâcidûne, li-Rabbinâ hâmidûn. Sadakallâhü va‘deh, ve nasara abdeh, ve hezeme’l-ahzâbe vahdeh.',
      translation:
        'Allah’tan başka ilah yoktur; O tektir, ortağı yoktur. Hükümranlık da övgü de O’nundur ve O’nun her şeye gücü yeter. Tövbe ederek, kulluk ederek, secde ederek ve Rabbimizi överek dönüyoruz. Allah sözünde durdu, kuluna zafer verdi ve birleşen orduları tek başına yendi.',
    },
  },
};
