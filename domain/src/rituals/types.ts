export interface RitualContent {
  id: string;
  tourId: string;
  /** Null after the author's account is deleted. */
  authorId: string | null;
  title: string;
  arabic: string;
  transliteration: string;
  translation: string;
  /** The source of the text, such as `Quran 2:201`. May be empty. */
  reference: string;
  audioKey: string | null;
  order: number;
}
