import { type ReactNode, useDeferredValue, useState } from 'react';

import { CandidatePicker } from '@/components/birthdays/contacts/CandidatePicker';
import { ContactAccessView } from '@/components/birthdays/contacts/ContactAccessView';
import { attemptDeviceAction } from '@/components/ui/attemptAction';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { useContactLookup } from '@/hooks/birthdays/useContactLookup';
import type { ScreenProps } from '@/navigation/routes';

export function ContactsImportScreen({ navigation }: ScreenProps<'ContactsImport'>): ReactNode {
  const { lookup, requestAccess, extendAccess, refreshLookup } = useContactLookup();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const limitedAccessBanner = (
    <Banner
      icon="people"
      tint="violet"
      message="Only the contacts you shared are shown."
      action={{
        label: 'Share more contacts',
        onPress: () => attemptDeviceAction(extendAccess, 'Couldn’t open your contacts.'),
      }}
    />
  );
  return (
    <Screen>
      <ScreenHeader title="Import from contacts" onBack={navigation.goBack}>
        {lookup.status === 'loaded' && lookup.plan.candidates.length > 0 && (
          <SearchField label="Search contacts" query={query} onChangeQuery={setQuery} />
        )}
      </ScreenHeader>
      {lookup.status === 'loaded' ? (
        <CandidatePicker
          plan={lookup.plan}
          query={deferredQuery}
          banner={lookup.isLimited && limitedAccessBanner}
        />
      ) : (
        <ContactAccessView
          status={lookup.status}
          onRequestAccess={requestAccess}
          onRetry={refreshLookup}
        />
      )}
    </Screen>
  );
}
