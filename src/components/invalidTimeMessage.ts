import { formatTime } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

import { onPlainDay } from './clock';

/** Returns the error for text that is not a time, with an example in the user's clock format. */
export function getInvalidTimeMessage(): string {
  return i18n.t('meetings.fields.notATime', { example: formatTime(onPlainDay('18:30')) });
}
