import { createServicesWithNotes, type NoteFixtures } from './noteFixtures';
import { renderApp } from './renderApp';
import { openTab, pressControl } from './userActions';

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
