import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/providers/ServicesContext';
import type { UpcomingBirthday } from '@/utils/birthdays/getUpcomingBirthdays';

import { NextBirthdayCard } from './NextBirthdayCard';

// The width that the display title and three buttons need at the default font size.
const MIN_REGULAR_WIDTH = 360;

interface BirthdaysHeaderProps {
  nextBirthday: UpcomingBirthday | undefined;
  /** Null while the search is closed. */
  query: string | null;
  onChangeQuery: (query: string | null) => void;
}

export function BirthdaysHeader({
  nextBirthday,
  query,
  onChangeQuery,
}: BirthdaysHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { backButton } = useServices().adapters;
  const { width, fontScale } = useWindowDimensions();
  const isSearching = query !== null;
  const hasSearchButton = isSearching || nextBirthday !== undefined;
  const isCompact = hasSearchButton && width < MIN_REGULAR_WIDTH * fontScale;

  useFocusEffect(
    useCallback(
      () => (isSearching ? backButton.subscribe(() => onChangeQuery(null)) : undefined),
      [backButton, isSearching, onChangeQuery],
    ),
  );

  // An open search could hide the people who are about to be added.
  function openContactsImport(): void {
    onChangeQuery(null);
    navigation.navigate('ContactsImport');
  }

  function openNewPerson(): void {
    onChangeQuery(null);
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
          {hasSearchButton && (
            <IconButton
              icon={isSearching ? 'close' : 'search'}
              label={isSearching ? 'Close search' : 'Search'}
              variant="header"
              onPress={() => onChangeQuery(isSearching ? null : '')}
            />
          )}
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
      {isSearching && (
        <SearchField
          label="Search birthdays"
          query={query}
          autoFocus
          onChangeQuery={onChangeQuery}
        />
      )}
      {!isSearching && nextBirthday && (
        <NextBirthdayCard birthday={nextBirthday} isCompact={isCompact} />
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: SPACING.sm } });
