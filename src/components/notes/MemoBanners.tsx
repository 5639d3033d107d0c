import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { MAX_MEMO_BODY_LENGTH, MAX_MEMO_TITLE_LENGTH } from '@/constants/notes';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { MemoEditorState } from '@/services/notes/createMemoEditor';

const FIELD_LIMITS = {
  title: { subject: 'A title', maxLength: MAX_MEMO_TITLE_LENGTH },
  body: { subject: 'A memo', maxLength: MAX_MEMO_BODY_LENGTH },
};

interface MemoBannersProps extends Omit<MemoEditorState, 'draft'> {
  onRetrySave: () => void;
}

export function MemoBanners({
  saveStatus,
  rejectedField,
  onRetrySave,
}: MemoBannersProps): ReactNode {
  const { formatNumber } = useFormatters();
  const limit = rejectedField && FIELD_LIMITS[rejectedField];
  if (saveStatus !== 'failed' && !limit) return null;
  return (
    <View style={styles.banners}>
      {saveStatus === 'failed' && (
        <Banner
          tint="red"
          icon="alert-circle"
          message="Couldn’t save this memo. Free up some storage."
          action={{ label: 'Retry', onPress: onRetrySave }}
        />
      )}
      {limit && (
        <Banner
          message={`${limit.subject} holds up to ${formatNumber(limit.maxLength)} characters, so that wasn’t added. What you had is still here.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
