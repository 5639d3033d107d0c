import { type ReactNode, useCallback, useEffect, useRef } from 'react';

import { AppShell } from '@/components/app/AppShell';
import { WidgetListPicker } from '@/components/widgets/WidgetListPicker';
import { useServices } from '@/providers/ServicesContext';
import type { ServicesLoader } from '@/services/createServicesLoader';

type ConfigurationResult = 'ok' | 'cancel';

interface WidgetConfigurationProps {
  widgetId: string;
  /** Finishes the activity. On `cancel`, Android removes a widget that is being added. */
  onFinish: (result: ConfigurationResult) => void;
}

interface WidgetConfigurationRootProps extends WidgetConfigurationProps {
  loadServices: ServicesLoader;
}

/** The React root of Android's configuration activity. The app's root can be mounted as well. */
export function WidgetConfigurationRoot({
  loadServices,
  ...configurationProps
}: WidgetConfigurationRootProps): ReactNode {
  return (
    <AppShell loadServices={loadServices}>
      <WidgetConfiguration {...configurationProps} />
    </AppShell>
  );
}

function WidgetConfiguration({ widgetId, onFinish }: WidgetConfigurationProps): ReactNode {
  const { backButton } = useServices().adapters;
  const hasFinishedRef = useRef(false);

  // onFinish acts on the current activity, so a second call could close the app's main activity.
  const finishOnce = useCallback(
    (result: ConfigurationResult) => {
      if (hasFinishedRef.current) return;
      hasFinishedRef.current = true;
      onFinish(result);
    },
    [onFinish],
  );

  // Both roots receive the back action. Without this listener it would pop the app's hidden stack.
  useEffect(() => backButton.subscribe(() => finishOnce('cancel')), [backButton, finishOnce]);

  return (
    <WidgetListPicker
      widgetId={widgetId}
      onSelect={() => finishOnce('ok')}
      onCancel={() => finishOnce('cancel')}
    />
  );
}
