import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReviewActions } from '@/components/scan/ReviewActions';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import { VAULT_FIELD_LABELS } from '@/constants/vaultFieldLabels';
import { formatCount } from '@/utils/formatCount';
import {
  createAssignments,
  getAssignedValues,
  isOverwrite,
  updateAssignment,
} from '@/utils/vault/scan/assignments';
import { SCAN_FIELDS, type ScanCandidate, type ScanValues } from '@/utils/vault/scan/ScanCandidate';

import { CandidateRow } from './CandidateRow';

const FIELD_ICONS = {
  cardNumber: 'card',
  expiry: 'calendar',
  iban: 'globe',
  accountNumber: 'wallet',
  sortOrRouting: 'git-branch',
  holder: 'person',
  bankName: 'business',
} as const;

interface CandidateSheetProps {
  candidates: ScanCandidate[];
  currentValues: ScanValues;
  onFill: (values: ScanValues) => void;
  onRescan: () => void;
}

export function CandidateSheet({
  candidates,
  currentValues,
  onFill,
  onRescan,
}: CandidateSheetProps): ReactNode {
  const [assignments, setAssignments] = useState(() => createAssignments(candidates));
  const [menuRowIndex, setMenuRowIndex] = useState<number | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const selectedCount = assignments.filter(({ isSelected }) => isSelected).length;
  const overwrittenLabels = assignments
    .filter((assignment) => isOverwrite(assignment, currentValues))
    .map(({ targetField }) => VAULT_FIELD_LABELS[targetField]);
  const fillFields = (): void => onFill(getAssignedValues(assignments));
  return (
    <>
      <Sheet
        title={`Found ${formatCount(candidates.length, 'detail')}`}
        subtitle="Read on this phone. The photo is not kept."
        isBackdropClear
        footer={
          <ReviewActions
            confirmLabel={
              selectedCount > 0 ? `Fill ${formatCount(selectedCount, 'field')}` : 'Fill fields'
            }
            canConfirm={selectedCount > 0}
            onConfirm={overwrittenLabels.length > 0 ? () => setIsConfirming(true) : fillFields}
            onRescan={onRescan}
          />
        }
        onClose={onRescan}
      >
        <View style={styles.rows}>
          {assignments.map((assignment, index) => (
            <CandidateRow
              key={index}
              assignment={assignment}
              isOverwrite={isOverwrite(assignment, currentValues)}
              onSelectedChange={(isSelected) =>
                setAssignments(updateAssignment(assignments, index, { isSelected }))
              }
              onFieldPress={() => setMenuRowIndex(index)}
            />
          ))}
        </View>
      </Sheet>
      {menuRowIndex !== null && (
        <MenuSheet
          title="Use this as"
          actions={SCAN_FIELDS.map((targetField) => ({
            label: VAULT_FIELD_LABELS[targetField],
            icon: FIELD_ICONS[targetField],
            onPress: () =>
              setAssignments(
                updateAssignment(assignments, menuRowIndex, { targetField, isSelected: true }),
              ),
          }))}
          onClose={() => setMenuRowIndex(null)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Replace what you typed?"
          message={`Already filled in: ${overwrittenLabels.join(', ')}. Go back and untick any you want to keep.`}
          confirmLabel="Replace"
          cancelLabel="Go back"
          onConfirm={fillFields}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.sm, marginLeft: -SPACING.md } });
