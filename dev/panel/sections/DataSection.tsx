import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { resetBrowserStorage } from '@dev/browser/browserStorage';
import { CheckboxControl } from '@dev/panel/controls';
import type { PanelProps } from '@dev/panel/PanelProps';
import { loadSampleData } from '@dev/sampleData/loadSampleData';
import type { SampleDataSet } from '@dev/sampleData/SampleDataSet';
import { SAMPLE_PASSPHRASE } from '@dev/sampleData/samplePassphrase';

export function DataSection({ fakes, sqlite, loadServices }: PanelProps): ReactNode {
  const { isDiskFull, isOpenFailing } = useStore(sqlite.store);
  const [statusText, setStatusText] = useState('');

  async function loadDataSet(dataSet: SampleDataSet): Promise<void> {
    const { promptResponse } = fakes.keyStore.store.getState();
    fakes.keyStore.store.setState({ promptResponse: 'approve' });
    setStatusText('Loading…');
    try {
      await loadSampleData(await loadServices(), dataSet);
      setStatusText('Data loaded');
    } catch (error) {
      setStatusText(String(error));
    } finally {
      fakes.keyStore.store.setState({ promptResponse });
    }
  }

  return (
    <div className="panel-section">
      <button onClick={() => loadDataSet('typical')}>Load sample data</button>
      <button onClick={() => loadDataSet('extreme')}>Load long values</button>
      <button onClick={resetBrowserStorage}>Reset</button>
      {statusText && <p role="status">{statusText}</p>}
      <p>
        Sample passphrase: <code>{SAMPLE_PASSPHRASE}</code>
      </p>
      <CheckboxControl
        label="Disk full"
        isChecked={isDiskFull}
        onChange={(value) => sqlite.store.setState({ isDiskFull: value })}
      />
      <CheckboxControl
        label="Database fails to open"
        isChecked={isOpenFailing}
        onChange={(value) => sqlite.store.setState({ isOpenFailing: value })}
      />
    </div>
  );
}
