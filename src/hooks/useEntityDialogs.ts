import { MAX_MAP_NAME_LENGTH } from '../domain/fuelMap/fuelMap';
import { parseNameInput } from '../domain/input/nameInput';
import { MAX_SESSION_NAME_LENGTH } from '../domain/recording/session';
import type { UserMessage } from '../utils/appError';
import { useServices } from './useServices';

const NAMED_ENTITIES = {
  fuelMaps: {
    libraryName: 'mapLibrary',
    noun: 'map',
    fieldLabel: 'Map name',
    maxNameLength: MAX_MAP_NAME_LENGTH,
    deletionNote:
      'The versions that you wrote stay in the write log, and the controller does not change.',
  },
  sessions: {
    libraryName: 'sessionLibrary',
    noun: 'ride',
    fieldLabel: 'Ride name',
    maxNameLength: MAX_SESSION_NAME_LENGTH,
    deletionNote: 'Export it first to keep its data.',
  },
} as const;

interface NamedRow {
  id: string;
  name: string;
}

/** The dialogs that saved maps and rides share. Each resolves to false if the rider cancels. */
export function useEntityDialogs(entityName: keyof typeof NAMED_ENTITIES) {
  const { dialogs } = useServices();
  const { libraryName, noun, fieldLabel, maxNameLength, deletionNote } = NAMED_ENTITIES[entityName];
  const library = useServices()[libraryName];
  return {
    /** Stores the name that the rider enters. `message` replaces the prompt's default title. */
    promptForName: ({ id, name }: NamedRow, message?: UserMessage) =>
      dialogs.prompt({
        title: `Rename ${noun}`,
        ...message,
        fieldLabel,
        initialText: name,
        confirmLabel: 'Save',
        parseText: (text) => parseNameInput(text, maxNameLength),
        async submit(newName) {
          if (newName !== name) await library.rename(id, newName);
        },
      }),
    confirmDeletion: ({ name }: NamedRow, message?: UserMessage) =>
      dialogs.confirm({
        title: `Delete this ${noun}?`,
        detail: `“${name}” will be removed from this phone for good. ${deletionNote}`,
        ...message,
        confirmLabel: 'Delete',
        isDestructive: true,
      }),
  };
}
