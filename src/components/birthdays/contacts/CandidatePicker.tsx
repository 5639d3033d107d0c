import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { GroupedList } from '@/components/ui/GroupedList';
import { KeyboardAvoidingBody } from '@/components/ui/KeyboardAvoidingBody';
import { NoSearchResults } from '@/components/ui/NoSearchResults';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/theme';
import { useCandidateSelection } from '@/hooks/birthdays/useCandidateSelection';
import type { ContactImportPlan, ImportCandidate } from '@/utils/birthdays/planContactImport';
import { createSearchFilter } from '@/utils/createSearchFilter';
import { formatCount } from '@/utils/formatCount';

import { CandidateRow } from './CandidateRow';
import { ImportFooter } from './ImportFooter';
import { ImportNotes } from './ImportNotes';
import { NoCandidatesView } from './NoCandidatesView';

const filterCandidates = createSearchFilter(({ name }: ImportCandidate) => [name]);

interface CandidatePickerProps {
  plan: ContactImportPlan;
  query: string;
  banner: ReactNode;
}

/** Select all applies to the matches of `query`. The import includes hidden selected rows. */
export function CandidatePicker({ plan, query, banner }: CandidatePickerProps): ReactNode {
  const { candidates } = plan;
  const { isSelected, setSelected } = useCandidateSelection();
  const matches = useMemo(() => filterCandidates(candidates, query), [candidates, query]);
  const groups = useMemo(() => [{ items: matches }], [matches]);
  const hasCandidates = candidates.length > 0;
  const hasMatches = matches.length > 0;
  const areAllSelected = matches.every(isSelected);
  return (
    <KeyboardAvoidingBody>
      <GroupedList
        groups={groups}
        scrollResetKey={query}
        getKey={({ contactId }) => contactId}
        renderItem={(candidate) => (
          <CandidateRow
            candidate={candidate}
            isSelected={isSelected(candidate)}
            onChange={setSelected}
          />
        )}
        header={
          <>
            {banner}
            {hasMatches && (
              <SectionTitle
                title={`${formatCount(matches.length, 'birthday')} found`}
                trailing={
                  <Button
                    label={areAllSelected ? 'Select none' : 'Select all'}
                    variant="link"
                    onPress={() => setSelected(matches, !areAllSelected)}
                    style={styles.selectButton}
                  />
                }
              />
            )}
          </>
        }
        footer={hasMatches ? <ImportNotes plan={plan} /> : null}
        emptyState={
          hasCandidates ? <NoSearchResults query={query} /> : <NoCandidatesView plan={plan} />
        }
      />
      {hasCandidates && <ImportFooter selectedCandidates={candidates.filter(isSelected)} />}
    </KeyboardAvoidingBody>
  );
}

const styles = StyleSheet.create({
  selectButton: { marginVertical: -SPACING.sm, paddingHorizontal: 0 },
});
