import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HighlightCard } from '@/components/ui/HighlightCard';
import { formatCount } from '@/utils/formatCount';
import { joinDetails } from '@/utils/joinDetails';
import type { VaultHealth } from '@/utils/vault/checkVaultHealth';
import { summarizeVaultHealth } from '@/utils/vault/describeVaultHealth';

const NO_BREAK_SPACE = '\u00A0';

interface HealthCardProps {
  health: VaultHealth;
}

export function HealthCard({ health }: HealthCardProps): ReactNode {
  const navigation = useNavigation();
  const { problemCount, phrases } = summarizeVaultHealth(health);
  const isHealthy = problemCount === 0;
  const summary = joinDetails(phrases.map((phrase) => phrase.replace(' ', NO_BREAK_SPACE)));
  return (
    <HighlightCard
      icon="shield-checkmark"
      title={isHealthy ? 'Health check' : `${formatCount(problemCount, 'thing')} to look at`}
      subtitle={isHealthy ? 'Nothing to look at' : summary}
      onPress={() => navigation.navigate('VaultHealth')}
    />
  );
}
