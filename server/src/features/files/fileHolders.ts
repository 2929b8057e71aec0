import type { FileHolder } from './FileHolder';
import { messageImageHolder } from '../messages/messageImageHolder';
import { ritualAudioHolder } from '../rituals/ritualAudioHolder';

/** Every column that references `files`. Read access and the purge both follow this list. */
export const FILE_HOLDERS: FileHolder[] = [ritualAudioHolder, messageImageHolder];
