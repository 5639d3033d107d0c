import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING, type TintName } from '@/constants/theme';

import type { PrivacyStatement } from './privacyStatements';

interface PrivacySectionProps {
  title: string;
  tint: TintName;
  statements: PrivacyStatement[];
}

/** Does not use `Row`, which truncates its subtitle after two lines. */
export function PrivacySection({ title, tint, statements }: PrivacySectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      <RowGroup>
        {statements.map(({ icon, subject, description }) => (
          <View key={subject} accessible style={styles.row}>
            <IconTile icon={icon} tint={tint} shape="circle" />
            <View style={styles.text}>
              <AppText variant="rowTitle">{subject}</AppText>
              <AppText variant="caption" color="textSecondary">
                {description}
              </AppText>
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1, gap: 2 },
});
