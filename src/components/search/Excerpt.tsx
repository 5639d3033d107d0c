import { type ReactNode, useMemo } from 'react';
import { Text, useWindowDimensions } from 'react-native';

import { createThemedStyles } from '@/providers/ThemeProvider';
import { createExcerpt } from '@/utils/search/createExcerpt';
import { createMatchFinder } from '@/utils/search/createMatchFinder';

// What a row holds on a 320 dp screen at the default font size.
const MIN_CHARACTERS_PER_LINE = 24;

interface ExcerptProps {
  text: string;
  query: string;
  /** The `numberOfLines` of the parent text. */
  lineCount: number;
}

/** The content of a truncated text: the part of `text` that matches `query`, highlighted. */
export function Excerpt({ text, query, lineCount }: ExcerptProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const findMatches = useMemo(() => createMatchFinder(text), [text]);
  const visibleLength = (lineCount * MIN_CHARACTERS_PER_LINE) / fontScale;
  return createExcerpt(text, findMatches(query), visibleLength).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { color: colors.accentText, backgroundColor: colors.accentTint },
}));
