import { WidgetConfigurationRoot } from '@/widgets/WidgetConfigurationRoot';
import { type ReactNode, useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import { useColorScheme } from 'react-native';

import { CheckboxControl, Section, SelectControl } from '@dev/panel/controls';
import type { PanelProps } from '@dev/panel/PanelProps';
import { CHECKLIST_WIDGET, WIDGET_SIZE_NAMES, WIDGET_SIZES } from '@dev/widgets/launcherWidgets';
import { WidgetGallery } from '@dev/widgets/WidgetGallery';

const PHONE_VIEWS = ['app', 'home screen', 'configuration'] as const;

export function WidgetSection({ fakes, loadServices }: PanelProps): ReactNode {
  const [isDark, setIsDark] = useState(useColorScheme() === 'dark');
  const [phoneView, setPhoneView] = useState<(typeof PHONE_VIEWS)[number]>('app');
  const [sizeName, setSizeName] = useState<keyof typeof WIDGET_SIZES>('4x3');
  const [fontScale, setFontScale] = useState('1');
  const [showsSamples, setShowsSamples] = useState(false);
  const metrics = useMemo(
    () => ({ ...WIDGET_SIZES[sizeName], fontScale: Number(fontScale) }),
    [sizeName, fontScale],
  );

  const gallery = (
    <WidgetGallery
      fakes={fakes}
      loadServices={loadServices}
      metrics={metrics}
      colorScheme={isDark ? 'dark' : 'light'}
      showsSamples={showsSamples}
      onOpenApp={() => setPhoneView('app')}
    />
  );
  const configuration = (
    <WidgetConfigurationRoot
      loadServices={loadServices}
      widgetId={CHECKLIST_WIDGET.id}
      onFinish={() => setPhoneView('home screen')}
    />
  );

  return (
    <Section title="Widgets">
      <SelectControl
        label="Phone shows"
        options={PHONE_VIEWS}
        value={phoneView}
        onChange={setPhoneView}
      />
      <SelectControl
        label="Widget size"
        options={WIDGET_SIZE_NAMES}
        value={sizeName}
        onChange={setSizeName}
      />
      <SelectControl
        label="Widget font scale"
        options={['1', '1.3', '2']}
        value={fontScale}
        onChange={setFontScale}
      />
      <CheckboxControl label="Dark launcher" isChecked={isDark} onChange={setIsDark} />
      <CheckboxControl
        label="Show every state"
        isChecked={showsSamples}
        onChange={setShowsSamples}
      />
      {phoneView === 'home screen' ? (
        createPortal(<div className="phone-layer home-screen">{gallery}</div>, document.body)
      ) : (
        <div className="home-screen">{gallery}</div>
      )}
      {phoneView === 'configuration' &&
        createPortal(<div className="phone-layer">{configuration}</div>, document.body)}
    </Section>
  );
}
