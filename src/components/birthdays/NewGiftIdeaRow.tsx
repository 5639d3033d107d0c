import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FONT_FAMILIES, FONT_SIZES } from '@/constants/theme';
import type { PersonForm } from '@/hooks/birthdays/usePersonForm';
import { useTheme } from '@/providers/ThemeProvider';

import { GiftIdeaLayout } from './GiftIdeaLayout';

interface NewGiftIdeaRowProps {
  form: PersonForm;
  onAdd: (text: string) => void;
}

/** Text that is still in this field at Save becomes a gift idea too. */
export function NewGiftIdeaRow({ form, onAdd }: NewGiftIdeaRowProps): ReactNode {
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'newGiftText' });
  const text = value.trim();

  function addGiftIdea(): void {
    if (text === '') return;
    onAdd(text);
    onChange('');
  }

  return (
    <GiftIdeaLayout
      error={fieldState.error?.message}
      leading={
        <Touchable
          aria-label="Add gift idea"
          onPress={text === '' ? () => form.setFocus('newGiftText') : addGiftIdea}
          style={styles.button}
        >
          <Icon
            name={text === '' ? 'add-circle-outline' : 'add-circle'}
            size={30}
            color="accentText"
          />
        </Touchable>
      }
    >
      <AppTextInput
        ref={ref}
        aria-label="New gift idea"
        placeholder="Add a gift idea"
        placeholderTextColor={colors.accentText}
        value={value}
        returnKeyType="done"
        submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
        onChangeText={onChange}
        onSubmitEditing={addGiftIdea}
        style={styles.input}
      />
    </GiftIdeaLayout>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  input: { paddingHorizontal: 0, fontFamily: FONT_FAMILIES.medium, fontSize: FONT_SIZES.body },
});
