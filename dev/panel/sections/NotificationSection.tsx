import { createListUrl, createPersonUrl } from '@/utils/deepLinks';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { CheckboxControl, Section, SelectControl } from '@dev/panel/controls';
import type { PanelProps } from '@dev/panel/PanelProps';

export function NotificationSection({ fakes }: PanelProps): ReactNode {
  const { store } = fakes.notificationScheduler;
  const state = useStore(store);
  const requests = [...state.pendingRequests].sort(
    (first, second) => first.triggerAtMs - second.triggerAtMs,
  );
  return (
    <Section title="Notifications" statusText={`${requests.length} scheduled`} isInitiallyOpen>
      <SelectControl
        label="Notification permission"
        options={['requestable', 'granted', 'blocked']}
        value={state.permission}
        onChange={(permission) => store.setState({ permission })}
      />
      <CheckboxControl
        label="Scheduling fails"
        isChecked={state.isFailing}
        onChange={(isFailing) => store.setState({ isFailing })}
      />
      <button onClick={() => fakes.linkSource.openUrl(createPersonUrl('deleted'))}>
        Tap for a deleted person
      </button>
      <button onClick={() => fakes.linkSource.openUrl(createListUrl('deleted'))}>
        Tap for a deleted list
      </button>
      <ul aria-label="Scheduled notifications">
        {requests.map(({ identifier, title, triggerAtMs, url }) => (
          <li key={identifier}>
            <button title={`Tap “${title}”`} onClick={() => fakes.linkSource.openUrl(url)}>
              <time>{format(triggerAtMs, 'yyyy-MM-dd HH:mm')}</time> {title}
            </button>
          </li>
        ))}
      </ul>
    </Section>
  );
}
