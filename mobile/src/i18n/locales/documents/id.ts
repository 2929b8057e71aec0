import type { Translation } from '../../Translation';

import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Dokumen',
  hint: 'Paspor, visa, dan tiket',
  identitySection: 'Paspor dan kartu identitas',
  scan: 'Pindai paspor/identitas',
  step: 'Langkah {{number}} dari 2',
  sendAgain: 'Kirim ulang',
  chooseTraveller: 'Dokumen milik siapa?',
  choosePhoto: 'Pilih foto',
  uploading: 'Mengirim',
  allSent: 'Semua paspor dan kartu identitas sudah dikirim.',
  noReviewRight: 'Paspor dan berkas pribadi hanya dapat dilihat petugas pemeriksa dokumen.',
  noTour: {
    title: 'Belum ada dokumen',
    message: 'Setelah Anda terdaftar di sebuah paket, paspor, visa, dan tiket tersimpan di sini.',
  },
  type: {
    passport: 'Paspor',
    id_card: 'Kartu identitas',
  },
  kind: {
    visa: 'Visa',
    ticket: 'Tiket',
    other: 'Lainnya',
  },
  sex: {
    F: 'Perempuan',
    M: 'Laki-laki',
    X: 'Tidak disebutkan',
  },
  state: {
    missing: 'Belum dikirim',
    submitted: 'Diperiksa',
    approved: 'Disetujui',
    rejected: 'Ditolak',
    expiring: 'Masa berlaku kurang',
  },
  companion: {
    unnamed: 'Pendamping {{number}}',
    party: 'bersama {{name}}',
    addName: 'Tambah nama',
    editName: 'Ubah nama',
    title: 'Siapa yang ikut bersama Anda?',
    fullName: 'Nama lengkap',
    nameHint: 'Sesuai paspornya.',
  },
  progress: {
    sent_other: '{{sent}} dari {{count}} paspor terkirim',
    missing: 'Masih diperlukan: {{names}}',
    scanNext: 'Pindai paspor berikutnya',
  },
  scanner: {
    openCamera: 'Buka kamera',
    undetermined: {
      title: 'Biar kamera yang mengisi',
      message:
        'Qafila memerlukan kamera untuk membaca paspor atau kartu identitas Anda. Pembacaan dilakukan di ponsel ini, dan tidak ada yang dikirim sebelum Anda memeriksanya.',
    },
    denied: {
      title: 'Izin kamera nonaktif',
      message: 'Izinkan kamera di pengaturan ponsel. Anda juga bisa memilih foto yang sudah ada atau mengetik datanya.',
    },
    unavailable: {
      title: 'Kamera tidak menyala',
      message: 'Tutup aplikasi lain yang memakai kamera lalu coba lagi, atau pilih foto yang sudah ada.',
    },
    hint: 'Posisikan halaman foto paspor, atau sisi belakang kartu, di dalam bingkai.',
    reading: 'Membaca dokumen Anda…',
    takePhoto: 'Ambil foto',
    torchOn: 'Nyalakan senter',
    torchOff: 'Matikan senter',
    typeDetails: 'Ketik data',
    tryAnotherPhoto: 'Coba foto lain',
    unreadable: 'Foto ini tidak terbaca. Coba foto lain, atau pakai foto ini dan ketik datanya.',
    advice: {
      frame: 'Tampilkan seluruh halaman, termasuk baris huruf di bawah',
      light: 'Letakkan rata di tempat terang, tanpa pantulan',
      idCard: 'Untuk kartu identitas, foto sisi belakang',
    },
  },
  photo: {
    attached: {
      title: 'Foto terlampir',
      hint: 'Dijaga kerahasiaannya',
      action: 'Ulangi',
    },
    missing: {
      title: 'Belum ada foto',
      hint: 'Diperlukan biro travel',
      action: 'Tambah',
    },
  },
  field: {
    type: 'Jenis dokumen',
    surname: 'Nama keluarga',
    givenNames: 'Nama depan',
    number: {
      passport: 'Nomor paspor',
      id_card: 'Nomor kartu',
    },
    nationality: 'Warga negara',
    otherNationality: 'Tanpa kewarganegaraan atau lainnya',
    sex: 'Jenis kelamin',
    birthDate: 'Tanggal lahir',
    expiryDate: 'Berlaku hingga',
  },
  form: {
    title: {
      passport: 'Periksa paspor Anda',
      id_card: 'Periksa kartu Anda',
    },
    misread: {
      passport: 'Mungkin kami salah baca. Cocokkan dengan paspor Anda, lalu perbaiki atau konfirmasi.',
      id_card: 'Mungkin kami salah baca. Cocokkan dengan kartu Anda, lalu perbaiki atau konfirmasi.',
    },
    confirm: {
      passport: 'Sesuai paspor saya',
      id_card: 'Sesuai kartu saya',
    },
    needsCheck_other: '{{count}} kolom perlu Anda periksa',
    needsPhoto: 'Tambahkan foto dokumen terlebih dahulu.',
    renew:
      'Paket ini memerlukan dokumen yang berlaku setidaknya hingga {{date}}. Mohon perpanjang, lalu kirim yang baru.',
    submit: 'Kirim',
    sent: 'Terkirim ke biro untuk diperiksa',
  },
  review: {
    title: 'Pemeriksaan dokumen',
    count: '{{total}} menunggu',
    approve: 'Setujui',
    reject: 'Tolak',
    rejectTitle: 'Apa yang perlu diperbaiki?',
    submitRejection: 'Tolak dokumen',
    done: {
      approve: 'Dokumen disetujui',
      reject: 'Dokumen ditolak',
    },
    blurred: {
      label: 'Buram',
      reason: 'Foto kurang jelas. Mohon foto ulang di tempat terang.',
    },
    cropped: {
      label: 'Terpotong',
      reason: 'Sebagian halaman terpotong. Mohon foto ulang.',
    },
    mismatch: {
      label: 'Data salah',
      reason: 'Data tidak sesuai dengan foto. Mohon periksa kembali.',
    },
    empty: {
      submitted: 'Tidak ada yang perlu diperiksa',
      approved: 'Belum ada yang disetujui',
      rejected: 'Tidak ada yang ditolak',
      message: 'Paspor dan kartu identitas masuk untuk diperiksa begitu dikirim jemaah.',
    },
  },
  hub: {
    passport: 'Paspor beres',
    visa: 'Visa',
    ticket: 'Tiket',
    unsentCount: '{{total}} belum dikirim',
    allSent: 'Semua paspor terkirim',
  },
  readiness: {
    title: 'Kesiapan jemaah',
    summary: '{{ready}} dari {{total}} siap berangkat',
    shared: 'Ada',
    missing: 'Belum',
    filter: {
      notReady: 'Belum siap',
      passport: 'Tanpa paspor',
      visa: 'Tanpa visa',
      ticket: 'Tanpa tiket',
      all: 'Semua',
    },
    complete: {
      title: 'Tidak ada yang kurang',
      message: 'Pilih Semua untuk melihat seluruh jemaah.',
    },
    noTravellers: {
      title: 'Belum ada jemaah',
      message: 'Jemaah tampil di sini setelah permintaannya disetujui.',
    },
  },
  manifest: {
    title: 'Daftar jemaah',
    hint: 'Tabel berisi data paspor semua jemaah, untuk maskapai atau kantor visa.',
    export: 'Ekspor untuk Excel',
  },
  files: {
    title: 'Berkas yang dibagikan',
    hint: 'Visa, tiket, dan berkas rombongan',
    fromAgency: 'Dari biro travel',
    wholeGroup: 'Seluruh rombongan',
    empty: 'Belum ada berkas',
    emptyHint: 'Visa dan tiket masuk ke sini dan disimpan, jadi bisa dibuka tanpa internet.',
    saved: 'tersimpan di ponsel',
    downloading: 'menyimpan, {{percent}}%',
    notSaved: 'belum tersimpan, {{kilobytes}} KB',
  },
  share: {
    title: 'Bagikan berkas',
    hint: 'Bagikan visa, tiket, atau berkas lain kepada satu jemaah atau seluruh rombongan.',
    noFile: 'Belum memilih berkas',
    fileHint: 'PDF atau gambar, di bawah 8 MB',
    fileReady: 'Siap dibagikan',
    chooseFile: 'Pilih berkas',
    needsFile: 'Pilih berkas atau foto terlebih dahulu.',
    recipient: 'Untuk siapa?',
    groupWarning: 'Semua peserta paket ini dapat membuka berkas ini.',
    kind: 'Jenis berkas',
    fileTitle: 'Judul',
    defaultTitle: {
      visa: 'Visa umrah',
      ticket: 'Tiket pesawat',
    },
    submit: 'Bagikan',
    done: 'Berkas dibagikan',
  },
  remove: {
    label: 'Hapus {{title}}',
    title: 'Hapus berkas ini?',
    message: '“{{title}}” ({{recipient}}) juga akan dihapus dari ponsel yang menyimpannya.',
    confirm: 'Hapus',
    done: 'Berkas dihapus',
  },
  viewer: {
    pageCount_other: '{{count}} halaman',
    zoomHint: 'Cubit untuk memperbesar',
    fullScreen: 'Tampilkan foto layar penuh',
    share: 'Cetak atau kirim',
    damaged: {
      title: 'Berkas ini rusak',
      message: 'Berkas tidak dapat dibuka. Minta biro travel membagikannya lagi.',
    },
    passwordProtected: {
      title: 'Berkas ini berkata sandi',
      message: 'Berkas tidak dapat dibuka di sini. Minta salinan tanpa kata sandi dari biro travel.',
    },
    viewerUnavailable: {
      title: 'Berkas tidak terbuka',
      message: 'Tutup aplikasi lain agar memori lega, lalu coba lagi.',
    },
  },
};
