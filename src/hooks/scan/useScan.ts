import { useState } from 'react';

import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import type { RecognizedLine } from '@/interfaces/TextRecognizer';
import { useServices } from '@/providers/ServicesContext';
import { type PhotoSource, scanPhoto } from '@/services/scan/scanPhoto';

export type ScanProblem = 'noText' | 'noDetails' | 'failed';

interface Scan<Item> {
  isReading: boolean;
  /** The result of the latest scan. Empty when there is nothing to review. */
  items: Item[];
  problem: ScanProblem | null;
  startScan: (getPhoto: PhotoSource) => void;
  clearItems: () => void;
}

export function useScan<Item>(extractItems: (lines: RecognizedLine[]) => Item[]): Scan<Item> {
  const { textRecognizer, haptics } = useServices().adapters;
  const { isRunning, runTask } = useExclusiveTask();
  const [items, setItems] = useState<Item[]>([]);
  const [problem, setProblem] = useState<ScanProblem | null>(null);

  function reportProblem(nextProblem: ScanProblem): void {
    haptics.playNotification('error');
    setProblem(nextProblem);
  }

  async function runScan(getPhoto: PhotoSource): Promise<void> {
    setProblem(null);
    const result = await scanPhoto(getPhoto, textRecognizer);
    if (result.status === 'cancelled') return;
    if (result.status !== 'success') return reportProblem(result.status);
    const extractedItems = extractItems(result.lines);
    if (extractedItems.length === 0) return reportProblem('noDetails');
    haptics.playNotification('success');
    setItems(extractedItems);
  }

  return {
    isReading: isRunning,
    items,
    problem,
    startScan: (getPhoto) => void runTask(() => runScan(getPhoto)),
    clearItems: () => setItems([]),
  };
}
