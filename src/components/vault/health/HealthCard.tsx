import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HighlightCard } from '@/components/ui/HighlightCard';
import { formatCount } from '@/utils/formatCount';
import type { VaultHealth } from '@/utils/vault/checkVaultHealth';
import { summarizeVaultHealth } from '@/utils/vault/describeVaultHealth';

interface HealthCardProps {
  health: VaultHealth;
}

export function HealthCard({ health }: HealthCardProps): ReactNode {
  const navigation = useNavigation();
  const { problemCount, description } = summarizeVaultHealth(health);
  const isHealthy = problemCount === 0;
  return (
    <HighlightCard
      icon="shield-checkmark"
      title={
        isHealthy ? 'Your vault looks healthy' : `${formatCount(problemCount, 'thing')} to look at`
      }
      subtitle={isHealthy ? 'Passwords and cards checked' : description}
      onPress={() => navigation.navigate('VaultHealth')}
    />
  );
}
