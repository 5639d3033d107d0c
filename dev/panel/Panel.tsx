import { type ReactNode, useState } from 'react';

import type { PanelProps } from './PanelProps';
import { AdSection } from './sections/AdSection';
import { BillingSection } from './sections/BillingSection';
import { CameraSection } from './sections/CameraSection';
import { ContactSection } from './sections/ContactSection';
import { DataSection } from './sections/DataSection';
import { DriveSection } from './sections/DriveSection';
import { KeyStoreSection } from './sections/KeyStoreSection';
import { NotificationSection } from './sections/NotificationSection';
import { SystemSection } from './sections/SystemSection';
import { WidgetSection } from './sections/WidgetSection';

export function Panel(props: PanelProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button
        className="panel-toggle"
        aria-label="Developer panel"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      />
      <div className="panel" data-open={isOpen}>
        <h1>Developer panel</h1>
        <p>Controls the fakes. It is not part of the app.</p>
        <DataSection {...props} />
        <NotificationSection {...props} />
        <KeyStoreSection {...props} />
        <CameraSection {...props} />
        <AdSection {...props} />
        <BillingSection {...props} />
        <ContactSection {...props} />
        <DriveSection {...props} />
        <WidgetSection {...props} />
        <SystemSection {...props} />
      </div>
    </>
  );
}
