import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';
import type { VaultEntry } from '@/schemas/vault';
import { getCardBrand } from '@/utils/vault/cardBrands';
import { summarizeEntry } from '@/utils/vault/summarizeEntry';

const TEXT_PROPS = { color: 'textOnAccent', numberOfLines: 1, allowFontScaling: false } as const;

interface BankCardGraphicProps {
  entry: Extract<VaultEntry, { type: 'bank' }>;
}

export function BankCardGraphic({ entry }: BankCardGraphicProps): ReactNode {
  const { colors } = useTheme();
  const name = entry.bankName || entry.title;
  const brand = getCardBrand(entry.cardNumber);
  return (
    <LinearGradient
      accessible
      role="img"
      aria-label={brand ? `${name}, ${brand}` : name}
      colors={[colors.accent, colors.accentGradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={styles.line}>
        <AppText {...TEXT_PROPS} variant="title" numberOfLines={2} style={styles.leadingText}>
          {name}
        </AppText>
        {brand && brand !== name ? (
          <AppText
            {...TEXT_PROPS}
            font="bold"
            align="right"
            numberOfLines={2}
            style={styles.trailingText}
          >
            {brand}
          </AppText>
        ) : (
          <Icon name={entry.cardNumber ? 'card' : 'business'} color="textOnAccent" />
        )}
      </View>
      <AppText {...TEXT_PROPS} variant="title" font="monospace" style={styles.number}>
        {summarizeEntry(entry).primaryField?.maskedText}
      </AppText>
      <View style={styles.line}>
        <AppText {...TEXT_PROPS} font="medium" style={styles.leadingText}>
          {entry.holder.toUpperCase()}
        </AppText>
        <AppText {...TEXT_PROPS} font="medium" style={styles.trailingText}>
          {entry.expiry}
        </AppText>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { height: 190, justifyContent: 'space-between', padding: SPACING.xl, borderRadius: 20 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  leadingText: { flex: 1 },
  number: { fontSize: 20 },
  trailingText: { maxWidth: 96 },
});
