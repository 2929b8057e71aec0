CREATE TABLE files (
  key text PRIMARY KEY,
  uploader_id uuid REFERENCES users ON DELETE SET NULL,
  mime_type text NOT NULL,
  was_attached boolean NOT NULL DEFAULT false,
  -- The time of the upload, or of the purge run that first found no record with the key. NULL while attached.
  unreferenced_since timestamptz
);
CREATE INDEX files_uploader_id_index ON files (uploader_id);

ALTER TABLE rituals ADD COLUMN audio_key text REFERENCES files;
-- The source of the text, such as "Quran 2:201".
ALTER TABLE rituals ADD COLUMN reference text NOT NULL DEFAULT '';
CREATE INDEX rituals_audio_key_index ON rituals (audio_key) WHERE audio_key IS NOT NULL;
