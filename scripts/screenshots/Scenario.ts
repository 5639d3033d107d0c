import type { SampleDataSet } from '@dev/sampleData/SampleDataSet';
import type { PreviewDriver } from '@test/e2e/createPreviewDriver';

export interface ScenarioContext extends PreviewDriver {
  captureScreen: (name: string) => Promise<void>;
}

/** One visit to a new installation, in which keystore prompts are approved automatically. */
export interface Scenario {
  name: string;
  dataSet: SampleDataSet | null;
  runSteps: (context: ScenarioContext) => Promise<void>;
}
