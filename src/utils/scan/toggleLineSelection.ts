/** Toggles the line at `index`. Selecting a second line also selects those between the two. */
export function toggleLineSelection(selectedIndexes: number[], index: number): number[] {
  if (selectedIndexes.includes(index)) {
    return selectedIndexes.filter((selectedIndex) => selectedIndex !== index);
  }
  if (selectedIndexes.length !== 1) return [...selectedIndexes, index];
  const firstIndex = Math.min(index, ...selectedIndexes);
  const lastIndex = Math.max(index, ...selectedIndexes);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}
