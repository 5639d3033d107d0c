import { screen } from '@testing-library/react-native';

type Element = ReturnType<typeof screen.getByText>;

function getTextContent(node: Element | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns the visible texts that match `pattern`, from top to bottom. */
export function getTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map(getTextContent);
}
