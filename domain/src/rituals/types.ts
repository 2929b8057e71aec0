export interface RitualContent {
  id: string;
  tourId: string;
  /** Null after the author's account is deleted. */
  authorId: string | null;
  title: string;
  arabic: string;
  transliteration: string;
  translation: string;
  order: number;
}
