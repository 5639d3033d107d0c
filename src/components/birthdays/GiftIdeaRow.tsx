import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Badge } from '@/components/ui/Badge';
import { Checkbox } from '@/components/ui/Checkbox';
import { FieldOutline } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { FONT_SIZES, SPACING } from '@/constants/theme';
import type { PersonForm } from '@/hooks/birthdays/usePersonForm';

import { GiftIdeaLayout } from './GiftIdeaLayout';

interface GiftIdeaRowProps {
  form: PersonForm;
  index: number;
  onDelete: () => void;
}

export function GiftIdeaRow({ form: { control }, index, onDelete }: GiftIdeaRowProps): ReactNode {
  const { field: text, fieldState } = useController({ control, name: `giftIdeas.${index}.text` });
  const { field: given } = useController({ control, name: `giftIdeas.${index}.given` });
  const [isEditing, setIsEditing] = useState(false);
  const isBlank = text.value.trim() === '';
  const label = isBlank ? 'Empty idea' : text.value;
  return (
    <GiftIdeaLayout
      error={fieldState.error?.message}
      leading={
        <Checkbox label={`Given: ${label}`} isChecked={given.value} onChange={given.onChange} />
      }
      trailing={
        <>
          {given.value && <Badge label="Given" />}
          <IconButton icon="close" label={`Delete ${label}`} onPress={onDelete} />
        </>
      }
    >
      {isEditing ? (
        <FieldOutline isFocused>
          <AppTextInput
            aria-label="Gift idea"
            value={text.value}
            autoFocus
            multiline
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            onChangeText={text.onChange}
            onBlur={() => setIsEditing(false)}
            style={styles.input}
          />
        </FieldOutline>
      ) : (
        <Touchable aria-label={`Edit ${label}`} onPress={() => setIsEditing(true)}>
          <AppText
            font="medium"
            color={given.value || isBlank ? 'textSecondary' : 'text'}
            style={[styles.text, given.value && styles.givenText]}
          >
            {label}
          </AppText>
        </Touchable>
      )}
    </GiftIdeaLayout>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, padding: SPACING.md, fontSize: FONT_SIZES.body },
  text: { paddingVertical: SPACING.sm },
  givenText: { textDecorationLine: 'line-through' },
});
