import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';

import { useRefreshedTime } from '@/hooks/useRefreshedTime';
import { getLocalDateTime, type LocalDateTime } from '@/utils/lists/localDateTime';

function getNextMinute(): Date {
  return addMinutes(startOfMinute(new Date()), 1);
}

/** Returns the wall-clock time, updated each minute and on resume. */
export function useCurrentDateTime(): LocalDateTime {
  return getLocalDateTime(useRefreshedTime(getNextMinute));
}
