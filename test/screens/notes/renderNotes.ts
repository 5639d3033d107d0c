import { screen } from '@testing-library/react-native';

import { createServicesWithNotes, type NoteFixtures } from '@test/support/noteFixtures';
import { renderApp } from '@test/support/renderApp';
import { openTab, pressControl } from '@test/support/userActions';

export async function renderNotes(notes: NoteFixtures = {}) {
  const services = await renderApp(await createServicesWithNotes(notes));
  await openTab('Notes');
  return services;
}

export async function renderQuotes(quotes: NoteFixtures['quotes'] = []) {
  const services = await renderNotes({ quotes });
  await pressControl('radio', 'Quotes');
  return services;
}

type Element = ReturnType<typeof screen.getByText>;

function getTextContent(node: Element | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns the visible texts that match `pattern`, from top to bottom. */
export function getTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map(getTextContent);
}
