import { documentImageHolder } from '../documents/documentImageHolder';
import { messageImageHolder } from '../messages/messageImageHolder';
import { ritualAudioHolder } from '../rituals/ritualAudioHolder';
import { sharedFileHolder } from '../sharedFiles/sharedFileHolder';

import type { FileHolder } from './FileHolder';

/** Every column that references `files`. Read access and the purge both follow this list. */
export const FILE_HOLDERS: FileHolder[] = [
  ritualAudioHolder,
  messageImageHolder,
  documentImageHolder,
  sharedFileHolder,
];
