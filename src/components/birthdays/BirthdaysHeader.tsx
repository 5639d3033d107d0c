import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SearchToggleButton } from '@/components/search/SearchToggleButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/theme';
import type { HeaderSearch } from '@/hooks/search/useHeaderSearch';
import type { UpcomingBirthday } from '@/utils/birthdays/getUpcomingBirthdays';

import { NextBirthdayCard } from './NextBirthdayCard';

// The width that the display title and three buttons need at the default font size.
const MIN_REGULAR_WIDTH = 360;

interface BirthdaysHeaderProps {
  nextBirthday: UpcomingBirthday | undefined;
  search: HeaderSearch;
}

export function BirthdaysHeader({ nextBirthday, search }: BirthdaysHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasSearchButton = search.isOpen || nextBirthday !== undefined;
  const isCompact = hasSearchButton && width < MIN_REGULAR_WIDTH * fontScale;

  // An open search could hide the people who are about to be added.
  function openContactsImport(): void {
    search.closeSearch();
    navigation.navigate('ContactsImport');
  }

  function openNewPerson(): void {
    search.closeSearch();
    navigation.navigate('PersonEdit', {});
  }

  return (
    <ScreenHeader
      title={
        <AppText
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          color="textOnHeader"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          Birthdays
        </AppText>
      }
      actions={
        <View style={styles.actions}>
          {hasSearchButton && <SearchToggleButton label="Search" search={search} />}
          <IconButton
            icon="people-outline"
            label="Import from contacts"
            variant="header"
            onPress={openContactsImport}
          />
          <IconButton icon="add" label="New birthday" variant="accent" onPress={openNewPerson} />
        </View>
      }
    >
      {search.isOpen && (
        <SearchField
          label="Search birthdays"
          query={search.query}
          autoFocus
          onChangeQuery={search.setQuery}
        />
      )}
      {!search.isOpen && nextBirthday && (
        <NextBirthdayCard birthday={nextBirthday} isCompact={isCompact} />
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: SPACING.sm } });
