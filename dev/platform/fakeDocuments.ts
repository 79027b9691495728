import type {DocumentPicker} from '../../app/platform/integrations';
import type {TemporaryFile} from '../../app/platform/storage';

export interface FakeDocuments extends DocumentPicker {
  /** Sets the result of the next picker. Without it the user cancels. */
  selectDocument(file: TemporaryFile): void;
}

export function createFakeDocuments(): FakeDocuments {
  const selectedFiles: TemporaryFile[] = [];
  return {
    pickDocument: () => Promise.resolve(selectedFiles.shift() ?? null),
    selectDocument(file) {
      selectedFiles.push(file);
    },
  };
}
