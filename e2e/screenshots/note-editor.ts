import { seekToFraction, selectOption } from '../support/editor';
import { dragNote, openNoteEditor } from '../support/note-editor';
import { getButton, importTake } from '../support/projects';
import { test } from '../support/screenshot-fixtures';

test('Note editor', async ({ page, phone, captureState }) => {
  await phone.launchApp();
  await importTake(page, phone);
  await seekToFraction(page, 0.11);
  await captureState('pitch-graph');
  await openNoteEditor(page);
  await captureState('notes');

  await dragNote(page, 1, 2);
  await getButton(page, 'Previous note').click();
  await selectOption(page, 'Bypass');
  await getButton(page, 'Next note').click();
  await captureState('notes-edited');

  await getButton(page, 'Zoom in').click({ clickCount: 3 });
  await captureState('notes-zoomed-in');
  await getButton(page, 'Zoom out').click({ clickCount: 6 });
  await captureState('notes-zoomed-out');
});
