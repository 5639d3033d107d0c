'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { RADIUS, SPACING } from '@/constants/theme';
import type { WidgetBirthday } from '@/interfaces/WidgetContent';
import { BIRTHDAYS_URL, createPersonUrl } from '@/utils/deepLinks';
import { formatCount } from '@/utils/formatCount';
import { createLinkAction } from '@/widgets/clickActions';

import { MessageBody } from './MessageBody';
import { WidgetFrame } from './WidgetFrame';
import { WidgetIcon } from './WidgetIcon';
import { calculateRowLayout, isNarrowWidget } from './widgetLayout';
import { getMessageLabel } from './widgetMessages';
import { WidgetRow } from './WidgetRow';
import { WidgetText } from './WidgetText';
import type { WidgetTheme } from './WidgetTheme';

// Fits "384 days", the length of a lunar leap year, at a font scale of 1.
const COUNTDOWN_COLUMN_WIDTH_DP = 82;

interface BirthdaysWidgetProps {
  theme: WidgetTheme;
  birthdays: WidgetBirthday[];
}

export function BirthdaysWidget({ theme, birthdays }: BirthdaysWidgetProps): ReactElement {
  const { rowCount, rowHeightDp } = calculateRowLayout(theme.metrics, birthdays.length);
  const isEmpty = birthdays.length === 0;
  const label = isEmpty ? getMessageLabel('birthdaysEmpty') : 'Open birthdays';
  const rows = birthdays
    .slice(0, rowCount)
    .map((birthday) => (
      <BirthdayRow
        key={birthday.personId}
        theme={theme}
        birthday={birthday}
        heightDp={rowHeightDp}
      />
    ));
  return (
    <WidgetFrame
      theme={theme}
      icon={<WidgetIcon name="gift" diameterDp={32} color={theme.colors.accent} />}
      title={isNarrowWidget(theme.metrics) ? 'Birthdays' : 'Upcoming birthdays'}
      action={createLinkAction(BIRTHDAYS_URL, label)}
    >
      {isEmpty ? <MessageBody theme={theme} messageName="birthdaysEmpty" /> : rows}
    </WidgetFrame>
  );
}

function formatCountdown(daysLeft: number): string {
  return daysLeft === 0 ? 'Today' : formatCount(daysLeft, 'day');
}

interface BirthdayProps {
  theme: WidgetTheme;
  birthday: WidgetBirthday;
}

interface BirthdayRowProps extends BirthdayProps {
  heightDp: number;
}

function BirthdayRow({ theme, birthday, heightDp }: BirthdayRowProps): ReactElement {
  const { personId, name, dateText, daysLeft } = birthday;
  const label = `${name}, ${dateText}, ${formatCountdown(daysLeft)}`;
  const isNarrow = isNarrowWidget(theme.metrics);
  const Details = isNarrow ? Countdown : DateAndCountdown;
  return (
    <WidgetRow
      action={createLinkAction(createPersonUrl(personId), label)}
      style={{ height: heightDp, paddingHorizontal: isNarrow ? SPACING.md : SPACING.lg }}
      trailing={<Details theme={theme} birthday={birthday} />}
    >
      <WidgetText
        theme={theme}
        text={name}

        font="medium"
        style={{ paddingRight: SPACING.sm }}
      />
    </WidgetRow>
  );
}

function DateAndCountdown({ theme, birthday }: BirthdayProps): ReactElement {
  const countdownWidthDp = COUNTDOWN_COLUMN_WIDTH_DP * theme.metrics.fontScale;
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
      <WidgetText theme={theme} text={birthday.dateText} color="textSecondary" size="caption" />
      <FlexWidget style={{ width: countdownWidthDp, alignItems: 'flex-end' }}>
        <Countdown theme={theme} birthday={birthday} />
      </FlexWidget>
    </FlexWidget>
  );
}

function Countdown({ theme, birthday }: BirthdayProps): ReactElement {
  const { colors, metrics } = theme;
  const text = formatCountdown(birthday.daysLeft);
  if (birthday.daysLeft > 0) {
    const size = isNarrowWidget(metrics) ? 'caption' : 'body';
    return <WidgetText theme={theme} text={text} font="semibold" size={size} />;
  }
  return (
    <WidgetText
      theme={theme}
      text={text}
      color="accentText"
      font="semibold"
      size="caption"
      style={{
        paddingHorizontal: SPACING.sm,
        paddingVertical: 2,
        borderRadius: RADIUS.field,
        backgroundColor: colors.accentTint,
      }}
    />
  );
}
