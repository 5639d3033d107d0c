import type { SelectOption } from '@/components/ui/OptionGrid';
import { MAX_MONTH_LENGTHS, REFERENCE_LEAP_YEAR } from '@/constants/birthdays';
import type { Birthday } from '@/schemas/birthdays';
import { createCalendarDate } from '@/utils/calendarDate';
import type { Formatters } from '@/utils/createFormatters';

const LUNAR_MONTH_NAMES = '正月 二月 三月 四月 五月 六月 七月 八月 九月 十月 冬月 腊月'.split(' ');
const LUNAR_DAY_NAMES = [
  '初一 初二 初三 初四 初五 初六 初七 初八 初九 初十',
  '十一 十二 十三 十四 十五 十六 十七 十八 十九 二十',
  '廿一 廿二 廿三 廿四 廿五 廿六 廿七 廿八 廿九 三十',
].flatMap((names) => names.split(' '));

export function getMonthOptions(
  calendar: Birthday['calendar'],
  { formatDate }: Formatters,
): SelectOption<number>[] {
  return LUNAR_MONTH_NAMES.map((lunarName, index) => {
    const month = index + 1;
    if (calendar === 'lunar') return { value: month, label: String(month), caption: lunarName };
    const firstDate = createCalendarDate(REFERENCE_LEAP_YEAR, month, 1);
    return { value: month, label: formatDate(firstDate, 'month') };
  });
}

export function getDayOptions(calendar: Birthday['calendar']): SelectOption<number>[] {
  return Array.from({ length: MAX_MONTH_LENGTHS[calendar] }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
    caption: calendar === 'lunar' ? LUNAR_DAY_NAMES[index] : undefined,
  }));
}
